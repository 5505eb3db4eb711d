import { useEffect } from 'react';
import { LocationAccessNotice } from '../../components/shared/location/LocationAccessNotice';
import { LargeTitle, Page, PageScrollView } from '../../components/ui';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { EmergencyFooter } from './components/EmergencyFooter';
import { EmergencySection } from './components/EmergencySection';
import { NoPositionCard } from './components/NoPositionCard';
import { PositionCard } from './components/PositionCard';
import { SafetyPanel } from './components/SafetyPanel';
import { TorchAccessNotice } from './components/TorchAccessNotice';

export function WhereAmIScreen() {
  const { locationAccess } = useServices();
  const { access, position, emergencyNumber } = usePosition();

  useEffect(() => {
    if (access === 'undetermined') void locationAccess.requestForegroundAccess();
  }, [access, locationAccess]);

  return (
    <Page>
      <PageScrollView>
        <LargeTitle title="Where am I" />
        {position ? <PositionCard position={position} /> : <NoPositionCard access={access} />}
        {position && <LocationAccessNotice access={access} />}
        <SafetyPanel />
        <EmergencySection position={position} emergencyNumber={emergencyNumber} />
        <TorchAccessNotice />
      </PageScrollView>
      <EmergencyFooter emergencyNumber={emergencyNumber} />
    </Page>
  );
}
