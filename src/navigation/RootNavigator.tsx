import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../features/account/AccountScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { DistressScreen } from '../features/distress/DistressScreen';
import { FirstAidTopicScreen } from '../features/firstAid/FirstAidTopicScreen';
import { OfflineMapsScreen } from '../features/offlineMaps/OfflineMapsScreen';
import { PinEditorScreen } from '../features/pin/PinEditorScreen';
import { PinGateScreen } from '../features/pin/PinGateScreen';
import { PinSettingsScreen } from '../features/pin/PinSettingsScreen';
import { PlanDetailScreen } from '../features/plans/PlanDetailScreen';
import { PlanEditorScreen } from '../features/plans/PlanEditorScreen';
import { PlanMapPinScreen } from '../features/plans/PlanMapPinScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { PaywallScreen } from '../features/subscription/PaywallScreen';
import { TrackingScreen } from '../features/tracking/TrackingScreen';
import { PhotoViewerScreen } from '../features/walks/PhotoViewerScreen';
import { WalkDetailScreen } from '../features/walks/WalkDetailScreen';
import { useIsLocked } from '../hooks/useIsLocked';
import type { RootStackParamList } from '../types/navigation';
import { createPinGateRouter } from './pinGateRouter';
import { renderPrivateScreen, renderScreen } from './screenLayouts';
import { EmergencyTabs, MainTabs } from './TabNavigators';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back by default, which conflicts with drags on charts, maps and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Cards that slide up, not native modals: a modal would cover toasts and every screen pushed after it. */
function useSlideUpOptions() {
  // react-native-screens draws this slide itself, regardless of the system's Reduce Motion.
  return { animation: useReducedMotion() ? 'fade' : 'slide_from_bottom', gestureEnabled: false } as const;
}

export function RootNavigator() {
  const isLocked = useIsLocked();
  const slideUpOptions = useSlideUpOptions();
  return (
    <Stack.Navigator
      UNSTABLE_router={createPinGateRouter}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreen}
    >
      {isLocked ? (
        <Stack.Screen name="PinGate" component={PinGateScreen} options={{ animation: 'none' }} />
      ) : (
        <Stack.Group screenLayout={renderPrivateScreen}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="WalkDetail" component={WalkDetailScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={slideUpOptions} />
          <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="PlanMapPin" component={PlanMapPinScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="PinSettings" component={PinSettingsScreen} />
          <Stack.Screen name="PinEditor" component={PinEditorScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={slideUpOptions} />
        </Stack.Group>
      )}
      <Stack.Screen name="Tracking" component={TrackingScreen} options={slideUpOptions} />
      <Stack.Screen name="Emergency" component={EmergencyTabs} />
      <Stack.Screen name="Distress" component={DistressScreen} options={slideUpOptions} />
      <Stack.Screen name="FirstAidTopic" component={FirstAidTopicScreen} />
    </Stack.Navigator>
  );
}
