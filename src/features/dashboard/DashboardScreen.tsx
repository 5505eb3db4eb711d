import { IconButton, TabScreen } from '../../components/ui';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { LastWalkSection } from './components/LastWalkSection';
import { PlannedSection } from './components/PlannedSection';
import { InvalidRecordsNotice, LoadFailureCard } from './components/StorageProblems';
import { WalkHero } from './components/WalkHero';

export function DashboardScreen() {
  const navigation = useRootNavigation();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      accessibilityLabel="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <TabScreen title="Fellmark" action={settingsButton}>
      <WalkHero />
      <LoadFailureCard />
      <InvalidRecordsNotice />
      <PlannedSection />
      <LastWalkSection />
    </TabScreen>
  );
}
