import { IconButton, TabScreen } from '../../components/ui';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { InvalidRecordsNotice } from './components/InvalidRecordsNotice';
import { LastWalkSection } from './components/LastWalkSection';
import { PlannedSection } from './components/PlannedSection';
import { WalkHero } from './components/WalkHero';
import { WalkLoadFailureCard } from './components/WalkLoadFailureCard';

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
      <WalkLoadFailureCard />
      <InvalidRecordsNotice />
      <PlannedSection />
      <LastWalkSection />
    </TabScreen>
  );
}
