import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { DUE_BACK_ID_PREFIX } from '../services/reminders/buildReminders';
import { OFF_ROUTE_NOTIFICATION_ID } from '../services/routes/guidanceService';
import type { RootStackParamList } from '../types/navigation';

/** Navigates to the screen for a tapped notification. `isReady` is true after the container's `onReady`. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { notifications } = useServices().platform;

  useEffect(() => {
    if (!isReady) return;
    return notifications.subscribeToTaps((id) => {
      if (navigation.getCurrentRoute()?.name === 'Distress') return;
      if (id.startsWith(DUE_BACK_ID_PREFIX)) {
        navigation.navigate('Tabs', { screen: 'WhereAmI' }, { pop: true });
      } else if (id === OFF_ROUTE_NOTIFICATION_ID) {
        navigation.navigate('Tracking', undefined, { pop: true });
      }
    });
  }, [isReady, navigation, notifications]);
}
