import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';

const services = createServices(createNativePlatform());

// App hides the splash screen once the theme and the lock state are known.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services }));
