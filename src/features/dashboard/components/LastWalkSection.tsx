import { useStore } from 'zustand';
import { IllustratedCard } from '../../../components/shared/IllustratedCard';
import { WalkLink } from '../../../components/shared/walks/WalkLink';
import { WalkSummaryCard } from '../../../components/shared/walks/WalkSummaryCard';
import { Button, Section, StateMessage } from '../../../components/ui';
import { useIsWalkInProgress } from '../../../hooks/useRecording';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';

export function LastWalkSection() {
  const { walks } = useServices();
  const navigation = useRootNavigation();
  const isLoaded = useStore(walks.store, (state) => state.latestStatus === 'ready');
  const lastWalk = useStore(walks.store, (state) => state.walks[0]);
  const isWalkInProgress = useIsWalkInProgress();

  if (!isLoaded) return null;
  if (lastWalk) {
    const historyAction = {
      label: 'All walks',
      onPress: () => navigation.navigate('Tabs', { screen: 'History' }),
    };
    return (
      <Section title="Last walk" action={historyAction}>
        <WalkLink walk={lastWalk}>
          <WalkSummaryCard walk={lastWalk} />
        </WalkLink>
      </Section>
    );
  }
  return (
    <IllustratedCard>
      <StateMessage
        // The no-break spaces keep "one." from wrapping alone.
        title={
          isWalkInProgress
            ? 'Your first walk is under way.'
            : 'No walks yet — start one or\u00A0plan\u00A0one.'
        }
        message="Your walks stay on this phone."
      >
        <Button
          label="Plan a walk"
          variant="outline"
          icon="calendar-outline"
          onPress={() => navigation.navigate('PlanEditor')}
        />
      </StateMessage>
    </IllustratedCard>
  );
}
