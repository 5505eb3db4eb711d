import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { createDevPlatform } from './createDevPlatform';
import { createDevSections } from './menu/createDevSections';
import { createDevHandle } from './menu/devControl';
import { PreviewFrame } from './menu/PreviewFrame';
import { startGpsSimulator } from './standIns/gpsSimulator';

const platform = createDevPlatform();
const services = createServices(platform);
platform.location.defineBackgroundTask(services.recording.recordFixes);
const context = { platform, services };
const sections = createDevSections(context, startGpsSimulator(context));

globalThis.fellmarkDev = createDevHandle(context, Object.values(sections).flat());

function DevApp() {
  return (
    <PreviewFrame sections={sections}>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(DevApp);
