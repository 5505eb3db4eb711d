import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { AppText, SegmentedPicker, StackScreen, TextField } from '../../components/ui';
import { DIFFICULTY_LABELS } from '../../domain/plans/formatPlan';
import { DIFFICULTIES } from '../../domain/plans/plan';
import { trimDraft, validateDraft } from '../../domain/plans/planDraft';
import { isPlanOpen } from '../../domain/plans/planStatus';
import { MAX_TITLE_LENGTH } from '../../domain/walks/walk';
import { usePlans } from '../../hooks/usePlans';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';
import type { RootScreenProps } from '../../types/navigation';
import { ContactFields } from './components/ContactFields';
import { FreeLimitNotice } from './components/FreeLimitNotice';
import { MapPinLink } from './components/MapPinLink';
import { SaveButtons } from './components/SaveButtons';
import { TimeFields } from './components/TimeFields';
import { UnsavedChangesGuard } from './components/UnsavedChangesGuard';
import { usePlanDraft } from './usePlanDraft';
import { useSavePlan } from './useSavePlan';

const DIFFICULTY_OPTIONS = DIFFICULTIES.map((value) => ({ value, label: DIFFICULTY_LABELS[value] }));

export function PlanEditorScreen({ navigation, route: { params } }: RootScreenProps<'PlanEditor'>) {
  const { cryptography } = useServices().platform;
  const { plans, context } = usePlans();
  const storedPlan = plans.find(({ id }) => id === params?.planId);
  const [planId] = useState(() => storedPlan?.id ?? cryptography.createUuid());
  const { draft, draftKey, isEdited, changeDraft } = usePlanDraft(storedPlan, params?.isForToday ?? false);
  const { saveStatus, savePlan } = useSavePlan(planId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);

  const details = trimDraft(draft);
  const openPlan = storedPlan && isPlanOpen(storedPlan, context) ? storedPlan : undefined;
  const errors = validateDraft(details, context.nowMs, openPlan?.dueBackAtMs);
  const submittedErrors = isSubmitted ? errors : {};

  function submitDraft(shouldText: boolean) {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (errors.destination || errors.dueBackAtMs) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (errors.contactName || errors.contactPhone) scrollViewRef.current?.scrollToEnd();
    else void savePlan(details, shouldText);
  }

  function openMapPin() {
    // The map screen edits the stored draft, which an untouched form does not have yet.
    changeDraft({});
    navigation.navigate('PlanMapPin', { draftKey });
  }

  return (
    <StackScreen
      title={storedPlan ? 'Edit plan' : 'Plan a walk'}
      scrollViewRef={scrollViewRef}
      footer={
        <SaveButtons contactName={details.contactName} isBusy={saveStatus !== 'idle'} onSave={submitDraft} />
      }
    >
      <View style={styles.fields}>
        <FreeLimitNotice planId={planId} details={details} />
        <View>
          <TextField
            label="Where"
            placeholder="Hill, route or area"
            value={draft.destination}
            error={submittedErrors.destination}
            maxLength={MAX_TITLE_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(destination) => changeDraft({ destination })}
          />
          <MapPinLink coordinate={draft.destinationCoordinate} onPress={openMapPin} />
          <TimeFields
            draft={draft}
            error={errors.dueBackAtMs}
            isStartFixed={Boolean(storedPlan?.walkId)}
            onChange={changeDraft}
          />
        </View>
        <View style={styles.difficulty}>
          <AppText variant="label">Difficulty</AppText>
          <SegmentedPicker
            accessibilityLabel="Difficulty"
            options={DIFFICULTY_OPTIONS}
            value={draft.difficulty}
            onChange={(difficulty) => changeDraft({ difficulty })}
          />
        </View>
        <ContactFields draft={draft} errors={submittedErrors} onChange={changeDraft} />
      </View>
      <UnsavedChangesGuard isEnabled={isEdited && saveStatus !== 'saved'} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sectionGap, paddingTop: 6 },
  difficulty: { gap: 6 },
});
