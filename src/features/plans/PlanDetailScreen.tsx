import { useStore } from 'zustand';
import { SafetyCard } from '../../components/shared/plans/SafetyCard';
import { Button, IconButton, StackScreen, StateMessage } from '../../components/ui';
import { isPlanCurrent, isPlanForToday, isPlanOpen } from '../../domain/plans/planStatus';
import { usePlans } from '../../hooks/usePlans';
import { useServices } from '../../hooks/useServices';
import { useStartPlannedWalk } from '../../hooks/useStartPlannedWalk';
import type { RootScreenProps } from '../../types/navigation';
import { PlanActions } from './components/PlanActions';
import { PlanHero } from './components/PlanHero';
import { PreparationSection } from './components/PreparationSection';
import { SaveMapSection } from './offlineMap/SaveMapSection';
import { PlanRoute } from './route/PlanRoute';
import { RouteAnalysisSection } from './route/RouteAnalysisSection';

export function PlanDetailScreen({ navigation, route }: RootScreenProps<'PlanDetail'>) {
  const { plans, context } = usePlans();
  const isWalkInProgress = useStore(useServices().recording.store, (state) => state.recording !== null);
  const { startPlannedWalk, startSheets } = useStartPlannedWalk();
  const plan = plans.find(({ id }) => id === route.params.planId);

  if (!plan) {
    return (
      <StackScreen title="Plan">
        <StateMessage icon="calendar-outline" title="This plan has been deleted">
          <Button label="Go back" variant="outline" onPress={navigation.goBack} />
        </StateMessage>
      </StackScreen>
    );
  }

  const isOpen = isPlanOpen(plan, context);
  const canStart = !isWalkInProgress && isPlanForToday(plan, context.nowMs);
  const openEditor = () => navigation.navigate('PlanEditor', { planId: plan.id });
  return (
    <StackScreen
      title="Plan"
      action={
        isOpen && <IconButton icon="create-outline" accessibilityLabel="Edit plan" onPress={openEditor} />
      }
      footer={
        canStart && <Button label="Start this walk" icon="play" onPress={() => startPlannedWalk(plan)} />
      }
    >
      <PlanHero plan={plan} context={context} />
      {isPlanCurrent(plan, context) && <SafetyCard plan={plan} context={context} />}
      <PlanRoute plan={plan} isOpen={isOpen} />
      {isOpen && <PreparationSection plan={plan} context={context} onEdit={openEditor} />}
      {isOpen && <SaveMapSection plan={plan} onEdit={openEditor} />}
      <RouteAnalysisSection planId={plan.id} />
      <PlanActions plan={plan} isOpen={isOpen} onEdit={openEditor} />
      {startSheets}
    </StackScreen>
  );
}
