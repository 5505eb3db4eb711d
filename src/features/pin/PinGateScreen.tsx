import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Logo } from '../../components/shared/Logo';
import { Button, FixedBar, Page, PageScrollView, StateMessage } from '../../components/ui';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';
import type { RootScreenProps } from '../../types/navigation';
import { CurrentPinEntry } from './components/CurrentPinEntry';

export function PinGateScreen({ navigation }: RootScreenProps<'PinGate'>) {
  const { pin } = useServices();
  const hasLoadFailed = useStore(pin.store, (state) => state.status === 'failed');
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <Page>
      <PageScrollView contentContainerStyle={styles.content}>
        {!isLargeText && <Logo size={60} />}
        {hasLoadFailed ? (
          <StateMessage
            title="Fellmark is still locked"
            message="The PIN couldn’t be checked. Nothing is lost."
          >
            <Button label="Try again" onPress={pin.loadPin} />
          </StateMessage>
        ) : (
          <CurrentPinEntry title="Enter your PIN" />
        )}
      </PageScrollView>
      <FixedBar style={{ paddingBottom: insets.bottom + SPACING.cardGap }}>
        <Button
          label="Emergency, no PIN needed"
          variant="dangerOutline"
          icon="medkit"
          onPress={() => navigation.navigate('Emergency')}
        />
      </FixedBar>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingTop: 8 },
});
