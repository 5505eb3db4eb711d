import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { createDevPlatform } from './createDevPlatform';
import { createDevControls } from './menu/createDevControls';
import { createDevHandle } from './menu/devControl';
import { PreviewFrame } from './menu/PreviewFrame';

const platform = createDevPlatform();
const services = createServices(platform);
platform.location.defineBackgroundTask(services.recording.recordFixes);
const controls = createDevControls({ platform, services });

globalThis.fellmarkDev = createDevHandle({ platform, services }, controls);

function DevApp() {
  return (
    <PreviewFrame controls={controls}>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(DevApp);
