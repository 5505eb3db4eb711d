import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** Short status text before the chevron, such as "On". */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. Pass a control here only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({ title, subtitle, value, leading, trailing, onPress }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {value !== undefined && <AppText variant="secondary">{value}</AppText>}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 6 },
  text: { flex: 1, paddingVertical: 5 },
});
