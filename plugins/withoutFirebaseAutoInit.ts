import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const DISABLED_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

/** Stops Firebase Cloud Messaging from registering an Android phone with Google at launch. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of DISABLED_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

export default withoutFirebaseAutoInit;
