import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationAccessMessage } from '../../components/shared/LocationAccessMessage';
import { Button, LargeTitle, Page, PageScrollView } from '../../components/ui';
import { usePosition } from '../../hooks/usePosition';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';
import { EmergencySection } from './components/EmergencySection';
import { NoPositionCard } from './components/NoPositionCard';
import { PositionCard } from './components/PositionCard';
import { SafetyPanel } from './components/SafetyPanel';
import { TorchAccessNotice } from './components/TorchAccessNotice';

export function WhereAmIScreen() {
  const navigation = useRootNavigation();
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
        {position && <LocationAccessMessage access={access} isCompact />}
        <SafetyPanel />
        <EmergencySection position={position} emergencyNumber={emergencyNumber} />
        <TorchAccessNotice />
      </PageScrollView>
      {/* Outside the scroll view, so that it is in reach on the smallest screen. */}
      <View style={styles.footer}>
        <Button
          label="Distress signal"
          variant="danger"
          icon="flashlight"
          onPress={() => navigation.navigate('Distress')}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.cardGap },
});
