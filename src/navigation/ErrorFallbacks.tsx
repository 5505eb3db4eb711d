import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, Page, PageScrollView, Section, StateMessage } from '../components/ui';
import { getEmergencyNumber } from '../domain/position/emergencyNumber';
import { useIsLocked } from '../hooks/useIsLocked';
import { usePhone } from '../hooks/usePhone';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { useServices } from '../hooks/useServices';
import type { FallbackProps } from './ErrorBoundary';

type Props = FallbackProps & { exitButtons?: ReactNode; emergencyButtons?: ReactNode };

/** Replaces the whole app when navigation itself fails, so it depends on no navigator. */
export function AppErrorFallback({ onRetry, exitButtons, emergencyButtons }: Props) {
  const { callNumber } = usePhone();
  const emergencyNumber = useStore(useServices().position.store, (state) =>
    getEmergencyNumber(state.bestFix),
  );

  return (
    <Page>
      <PageScrollView contentContainerStyle={styles.content}>
        <Card>
          <StateMessage
            icon="construct-outline"
            tone="warning"
            title="This screen hit a problem"
            message="Your saved walks are safe, and a walk in progress keeps recording."
          >
            <Button label="Try again" isCompact onPress={onRetry} />
            {exitButtons}
          </StateMessage>
        </Card>
        <Section title="In an emergency">
          <Button
            label={`Call ${emergencyNumber}`}
            variant="danger"
            icon="call"
            onPress={() => callNumber(emergencyNumber)}
          />
          {emergencyButtons}
        </Section>
      </PageScrollView>
    </Page>
  );
}

/** Replaces one screen, and links to the recording and the emergency tools. */
export function ScreenErrorFallback({ onRetry }: FallbackProps) {
  const navigation = useRootNavigation();
  const isRecording = useStore(useServices().recording.store, (state) => state.recording !== null);
  const isLocked = useIsLocked();
  const openTracking = () => navigation.navigate('Tracking', undefined, { pop: true });
  const openWhereAmI = () => navigation.navigate('Emergency', { screen: 'WhereAmI' });
  const openDistress = () => navigation.navigate('Distress');
  const rowButtonProps = { variant: 'dangerOutline', style: styles.rowButton } as const;

  const exitButtons = (
    <>
      {isRecording && !isLocked && (
        <Button label="Open your walk" variant="outline" isCompact onPress={openTracking} />
      )}
      {navigation.canGoBack() && (
        <Button label="Go back" variant="link" isCompact onPress={navigation.goBack} />
      )}
    </>
  );
  const emergencyButtons = (
    <View style={styles.row}>
      <Button {...rowButtonProps} label="Where am I" icon="locate" onPress={openWhereAmI} />
      <Button {...rowButtonProps} label="Distress signal" icon="flashlight" onPress={openDistress} />
    </View>
  );
  return <AppErrorFallback onRetry={onRetry} exitButtons={exitButtons} emergencyButtons={emergencyButtons} />;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowButton: { flexGrow: 1, paddingHorizontal: 12 },
});
