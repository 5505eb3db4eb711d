import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes the `fetch` background mode, which expo-task-manager adds and the location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes;
    if (Array.isArray(modes))
      modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
