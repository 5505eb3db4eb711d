import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast, StackScreen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation';
import { CurrentPinEntry } from './components/CurrentPinEntry';
import { NewPinEntry } from './components/NewPinEntry';

const ACTION_TEXTS = {
  set: { title: 'Set a PIN', confirmation: 'Your PIN is set.' },
  change: { title: 'Change PIN', confirmation: 'Your PIN is changed.' },
  clear: { title: 'Turn off PIN', confirmation: 'Your PIN is off.' },
};

export function PinEditorScreen({ navigation, route }: RootScreenProps<'PinEditor'>) {
  const { action } = route.params;
  const { setPin, clearPin } = useServices().pin;
  const [isChoosingPin, setIsChoosingPin] = useState(action === 'set');

  async function completeAction(savePromise: Promise<void>) {
    try {
      await savePromise;
      showToast({ message: ACTION_TEXTS[action].confirmation });
      navigation.popTo('Settings');
    } catch {
      showToast({ tone: 'error', message: 'That couldn’t be saved, so nothing has changed. Try again.' });
    }
  }

  return (
    <StackScreen title={ACTION_TEXTS[action].title}>
      <View style={styles.content}>
        {isChoosingPin ? (
          <NewPinEntry onConfirmed={(pin) => completeAction(setPin(pin))} />
        ) : (
          <CurrentPinEntry
            title="Enter your current PIN"
            onAccepted={() => (action === 'clear' ? completeAction(clearPin()) : setIsChoosingPin(true))}
          />
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
