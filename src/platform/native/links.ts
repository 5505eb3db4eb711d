import { Linking } from 'react-native';
import type { Links } from '../links';

export const nativeLinks: Links = {
  // No canOpenURL check: on Android 11+ it is false for schemes that the manifest does not query.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
