import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { AppText, TextField } from '../../../components/ui';
import type { PlanDetails } from '../../../domain/plans/plan';
import type { PlanErrors } from '../../../domain/plans/planDraft';
import { SPACING } from '../../../theme/layout';

const MAX_FIELD_LENGTH = 40;

type Props = { draft: PlanDetails; errors: PlanErrors; onChange: (changes: Partial<PlanDetails>) => void };

export function ContactFields({ draft, errors, onChange }: Props) {
  const phoneInputRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label="Who you’ll tell"
        placeholder="Someone who isn’t on the walk"
        value={draft.contactName}
        error={errors.contactName}
        maxLength={MAX_FIELD_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current?.focus()}
        onChangeText={(contactName) => onChange({ contactName })}
      />
      <View style={styles.phone}>
        <TextField
          ref={phoneInputRef}
          label="Their phone"
          placeholder="Mobile number"
          value={draft.contactPhone}
          error={errors.contactPhone}
          maxLength={MAX_FIELD_LENGTH}
          inputMode="tel"
          onChangeText={(contactPhone) => onChange({ contactPhone })}
        />
        <AppText variant="secondary">
          Fellmark never alerts anyone for you. Send {draft.contactName.trim() || 'someone'} the plan so that
          they know when to raise the alarm.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ phone: { gap: SPACING.cardGap } });
