import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { SPACING } from '../../../theme/layout';

type Props = { contactName: string; isBusy: boolean; onSave: (shouldDraftText: boolean) => void };

export function SaveButtons({ contactName, isBusy, onSave }: Props) {
  return (
    <View style={styles.row}>
      {contactName !== '' && (
        <Button
          label="Save and text"
          accessibilityLabel={`Save and text ${contactName}`}
          variant="outline"
          icon="chatbubble-outline"
          isDisabled={isBusy}
          style={styles.button}
          onPress={() => onSave(true)}
        />
      )}
      <Button label="Save plan" isBusy={isBusy} style={styles.button} onPress={() => onSave(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  button: { flexGrow: 1, flexShrink: 1 },
});
