import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';

const services = createServices(createNativePlatform());

// A background start mounts no screen, and the system unregisters a task that is not defined at module scope.
services.platform.location.defineBackgroundTask(services.recording.recordFixes);

// App hides the splash screen once the theme and the lock state are known.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services }));
