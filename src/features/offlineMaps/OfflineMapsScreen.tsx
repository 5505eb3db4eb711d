import { View } from 'react-native';
import { IllustratedCard } from '../../components/shared/IllustratedCard';
import { MapDownloadCard } from '../../components/shared/MapDownloadCard';
import { ReadFailureCard } from '../../components/shared/ReadFailureCard';
import {
  AppText,
  Button,
  Figure,
  HeroCard,
  ListGroup,
  LoadingMessage,
  Section,
  StackScreen,
  StateMessage,
} from '../../components/ui';
import { formatCount, formatFileSize } from '../../domain/format';
import { useOfflineMaps } from '../../hooks/useOfflineMaps';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { SavedMapRow } from './components/SavedMapRow';

export function OfflineMapsScreen() {
  const { platform } = useServices();
  return (
    <StackScreen title="Saved maps">
      {platform.offlineMaps ? (
        <SavedMapList />
      ) : (
        <IllustratedCard>
          <StateMessage
            title="No maps in this version"
            message="This version of Fellmark draws routes on grid lines, which need no signal. Take a paper map for the detail."
          />
        </IllustratedCard>
      )}
    </StackScreen>
  );
}

function SavedMapList() {
  const navigation = useRootNavigation();
  const { loadMaps } = useServices().offlineMaps;
  const { status, maps, downloads } = useOfflineMaps();
  const totalSizeBytes = [...maps, ...downloads].reduce((total, map) => total + map.sizeBytes, 0);

  if (status === 'loading') return <LoadingMessage message="Loading your saved maps…" />;
  if (status === 'failed') return <ReadFailureCard title="Your maps couldn’t be loaded" onRetry={loadMaps} />;
  if (maps.length === 0 && downloads.length === 0) {
    return (
      <IllustratedCard>
        <StateMessage
          title="No saved maps yet"
          message="Open a plan that has a pin or a route, and tap Save map. Its contours and paths then show with no signal."
        >
          <Button label="Go to my plans" onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />
        </StateMessage>
      </IllustratedCard>
    );
  }
  return (
    <>
      <HeroCard>
        <View>
          <AppText variant="label" color="accent">
            Space used
          </AppText>
          <Figure value={formatFileSize(totalSizeBytes)} size="large" />
          <AppText variant="secondary">No signal needed. Take a paper map too.</AppText>
        </View>
      </HeroCard>
      {downloads.length > 0 && (
        <Section title="Saving now">
          {downloads.map((download) => (
            <MapDownloadCard key={download.id} title={download.title} download={download} />
          ))}
        </Section>
      )}
      {maps.length > 0 && (
        <Section title={formatCount(maps.length, 'area')}>
          <ListGroup>
            {maps.map((map) => (
              <SavedMapRow key={map.id} map={map} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
