import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { DUE_BACK_ID_PREFIX } from '../services/reminders/buildReminders';
import type { RootStackParamList } from '../types/navigation';

/** Opens the safety panel when a due-back reminder is tapped. `isReady` is the container's `onReady`. */
export function useDueBackTaps(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { notifications } = useServices().platform;

  useEffect(() => {
    if (!isReady) return;
    return notifications.subscribeToTaps((id) => {
      const isSignalling = navigation.getCurrentRoute()?.name === 'Distress';
      if (id.startsWith(DUE_BACK_ID_PREFIX) && !isSignalling) {
        navigation.navigate('Tabs', { screen: 'WhereAmI' }, { pop: true });
      }
    });
  }, [isReady, navigation, notifications]);
}
