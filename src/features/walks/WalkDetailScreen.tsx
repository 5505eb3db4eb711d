import { IllustratedCard } from '../../components/shared/IllustratedCard';
import { ReadFailureCard } from '../../components/shared/ReadFailureCard';
import { Button, Card, LoadingMessage, StackScreen, StateMessage } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';
import { useWalkSummary } from './detail/useWalkSummary';
import { WalkDetail } from './detail/WalkDetail';

export function WalkDetailScreen({ navigation, route }: RootScreenProps<'WalkDetail'>) {
  const { walk, status, loadSummary } = useWalkSummary(route.params.walkId);
  if (walk) return <WalkDetail key={walk.id} walk={walk} />;

  return (
    <StackScreen title="Walk">
      {status === 'loading' && (
        <Card>
          <LoadingMessage message="Loading the walk…" />
        </Card>
      )}
      {status === 'failed' && <ReadFailureCard title="This walk couldn’t be loaded" onRetry={loadSummary} />}
      {status === 'ready' && (
        <IllustratedCard>
          <StateMessage title="This walk isn’t on this phone" message="It may have been deleted.">
            <Button label="See your walks" onPress={() => navigation.popTo('Tabs', { screen: 'History' })} />
          </StateMessage>
        </IllustratedCard>
      )}
    </StackScreen>
  );
}
