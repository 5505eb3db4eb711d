import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, TabExitContext } from '../components/ui';
import { CompassScreen } from '../features/compass/CompassScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { FirstAidScreen } from '../features/firstAid/FirstAidScreen';
import { WhereAmIScreen } from '../features/position/WhereAmIScreen';
import { HistoryScreen } from '../features/walks/HistoryScreen';
import { useTheme } from '../theme/ThemeContext';
import { FONTS } from '../theme/typography';
import type { MainTabParamList, RootScreenProps } from '../types/navigation';
import { renderScreen } from './screenLayouts';

const Tab = createBottomTabNavigator<MainTabParamList>();

const TAB_BAR_HEIGHT = 56;

type TabIconName = 'home' | 'locate' | 'compass' | 'medkit' | 'time';

function buildTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'accent' : 'textTertiary'} />
    ),
  };
}

function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textTertiary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: FONTS.medium, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

const emergencyScreens = (
  <>
    <Tab.Screen
      name="WhereAmI"
      component={WhereAmIScreen}
      options={buildTabOptions('Where am I', 'locate')}
    />
    <Tab.Screen name="Compass" component={CompassScreen} options={buildTabOptions('Compass', 'compass')} />
    <Tab.Screen name="FirstAid" component={FirstAidScreen} options={buildTabOptions('First aid', 'medkit')} />
  </>
);

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()} screenLayout={renderScreen}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={buildTabOptions('Home', 'home')} />
      {emergencyScreens}
      <Tab.Screen name="History" component={HistoryScreen} options={buildTabOptions('History', 'time')} />
    </Tab.Navigator>
  );
}

/** The safety tools on their own, opened from the PIN gate and from Tracking's SOS button. */
export function EmergencyTabs({ navigation }: RootScreenProps<'Emergency'>) {
  return (
    <TabExitContext value={navigation.goBack}>
      <Tab.Navigator screenOptions={useTabBarOptions()} screenLayout={renderScreen}>
        {emergencyScreens}
      </Tab.Navigator>
    </TabExitContext>
  );
}
