import { useStore } from 'zustand';
import { type Fact, FactList } from '../../components/shared/FactList';
import { Button, Card, StackScreen, StateMessage } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation';

const PIN_FACTS: Fact[] = [
  {
    icon: 'medkit-outline',
    title: 'Help never needs it',
    message: 'Your position, 999, the distress signal, compass and first aid stay open.',
  },
  { icon: 'walk-outline', title: 'Recording carries on', message: 'The lock never stops a walk.' },
  {
    icon: 'key-outline',
    tone: 'warning',
    title: 'A forgotten PIN cannot be recovered',
    message: 'The only way back in is to reinstall, which erases your walks. Keep a backup.',
  },
];

export function PinSettingsScreen({ navigation }: RootScreenProps<'PinSettings'>) {
  const hasPin = useStore(useServices().pin.store, (state) => state.hasPin);
  const openEditor = (action: 'set' | 'change' | 'clear') => navigation.navigate('PinEditor', { action });

  const buttons = hasPin ? (
    <>
      <Button label="Change PIN" onPress={() => openEditor('change')} />
      <Button label="Turn off PIN" variant="outline" onPress={() => openEditor('clear')} />
    </>
  ) : (
    <Button label="Set a PIN" onPress={() => openEditor('set')} />
  );

  return (
    <StackScreen title="PIN lock" footer={buttons}>
      <Card>
        <StateMessage
          icon={hasPin ? 'lock-closed' : 'lock-open-outline'}
          title={hasPin ? 'Your PIN is on' : 'Keep your walks to yourself'}
          message="Fellmark asks for the PIN when it opens, and again after five minutes away."
        />
      </Card>
      <FactList facts={PIN_FACTS} />
    </StackScreen>
  );
}
