import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { AppText, ListGroup, SegmentedPicker, StackScreen, TextField } from '../../components/ui';
import { DIFFICULTY_LABELS } from '../../domain/plans/formatPlan';
import { DIFFICULTIES } from '../../domain/plans/plan';
import { trimDraft, validateDraft } from '../../domain/plans/planDraft';
import { isPlanOpen } from '../../domain/plans/planStatus';
import { fillDestination } from '../../domain/routes/fillDestination';
import { MAX_TITLE_LENGTH } from '../../domain/walks/walk';
import { usePlanRoute } from '../../hooks/usePlanRoute';
import { usePlans } from '../../hooks/usePlans';
import { useServices } from '../../hooks/useServices';
import type { RouteEntry } from '../../store/routeStore';
import { SPACING } from '../../theme/layout';
import type { RootScreenProps } from '../../types/navigation';
import { ContactFields } from './components/ContactFields';
import { FreeLimitNotice } from './components/FreeLimitNotice';
import { MapPinRow } from './components/MapPinRow';
import { SaveButtons } from './components/SaveButtons';
import { TimeFields } from './components/TimeFields';
import { UnsavedChangesGuard } from './components/UnsavedChangesGuard';
import { DueBackSuggestion } from './route/DueBackSuggestion';
import { RouteField } from './route/RouteField';
import { usePlanDraft } from './usePlanDraft';
import { useSavePlan } from './useSavePlan';

const DIFFICULTY_OPTIONS = DIFFICULTIES.map((value) => ({ value, label: DIFFICULTY_LABELS[value] }));

export function PlanEditorScreen({ navigation, route: { params } }: RootScreenProps<'PlanEditor'>) {
  const { cryptography } = useServices().platform;
  const { plans, context } = usePlans();
  const storedPlan = plans.find(({ id }) => id === params?.planId);
  const [planId] = useState(() => storedPlan?.id ?? cryptography.createUuid());
  const { draft, draftKey, isEdited, changeDraft } = usePlanDraft(storedPlan, params?.isForToday ?? false);
  const { route: editedRoute, ...fields } = draft;
  const storedRouteEntry = usePlanRoute(planId);
  const routeEntry: RouteEntry =
    editedRoute === undefined ? storedRouteEntry : { status: 'ready', route: editedRoute };
  const { saveStatus, savePlan } = useSavePlan(planId, editedRoute);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);

  const details = trimDraft(fields);
  const storedDueBackAtMs =
    storedPlan && isPlanOpen(storedPlan, context) ? storedPlan.dueBackAtMs : undefined;
  const errors = validateDraft(details, context.nowMs, storedDueBackAtMs);
  const submittedErrors = isSubmitted ? errors : {};

  function submitDraft(shouldDraftText: boolean) {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (errors.destination || errors.dueBackAtMs) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (errors.contactName || errors.contactPhone) scrollViewRef.current?.scrollToEnd();
    else void savePlan(details, shouldDraftText);
  }

  function openMapPin() {
    // PlanMapPin edits the draft in the store, which has no entry until the first change.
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
        <View style={styles.fieldGroup}>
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
          <ListGroup>
            <MapPinRow coordinate={draft.destinationCoordinate} onPress={openMapPin} />
            <RouteField
              {...routeEntry}
              onChange={(route) => changeDraft({ route, ...fillDestination(draft, route, routeEntry.route) })}
            />
          </ListGroup>
        </View>
        <View style={styles.fieldGroup}>
          <TimeFields
            draft={draft}
            error={errors.dueBackAtMs}
            isStartDisabled={Boolean(storedPlan?.walkId)}
            onChange={changeDraft}
          />
          {routeEntry.route && (
            <DueBackSuggestion
              route={routeEntry.route}
              plan={draft}
              onSelect={(dueBackAtMs) => changeDraft({ dueBackAtMs })}
            />
          )}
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
  fields: { gap: SPACING.sectionGap },
  fieldGroup: { gap: SPACING.cardGap },
  difficulty: { gap: 2 },
});
