import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { type ColorScheme, PALETTES } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import type { RootStackParamList } from '../types/navigation';
import { RootNavigator } from './RootNavigator';
import { useNotificationTaps } from './useNotificationTaps';

function buildNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, page, card, textPrimary: text, divider: border, danger } = PALETTES[scheme];
  const colors = { primary: accent, background: page, card, text, border, notification: danger };
  return { dark: scheme === 'dark', fonts: DefaultTheme.fonts, colors };
}

export function AppNavigation() {
  const { pin, platform } = useServices();
  const { scheme } = useTheme();
  const theme = useMemo(() => buildNavigationTheme(scheme), [scheme]);
  const hasPin = useStore(pin.store, (state) => state.hasPin);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useNotificationTaps(navigation, isReady);
  useEffect(() => platform.systemUi.setSnapshotHidden(hasPin), [platform, hasPin]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
