import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { createApp } from '../src/navigation/createApp';
import { browserServices, type BrowserServices } from './browserServices';
import { cloudPeer, type CloudPeer } from './cloudPeer';
import { fault, showFaultPanel } from './faults';
import { touchLikeAPhone } from './phoneTouches';
import { fillLibrary } from './sampleLibrary';

declare global {
  /** The stand-ins, for the console and for tests. */
  var thrum: BrowserServices & { secondDevice: CloudPeer };
}

const generated = Number(fault('library'));
const services = browserServices(generated > 0 ? `generated-${generated}` : 'library');
globalThis.thrum = { ...services, secondDevice: cloudPeer(services.cloud.server, services.clock) };
showFaultPanel();
touchLikeAPhone();

if (generated > 0 && !localStorage.getItem(`generated-${generated}`)) {
  await fillLibrary(services, generated, Number(new URLSearchParams(location.search).get('seed')));
  localStorage.setItem(`generated-${generated}`, 'yes');
}

const App = createApp(services);
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root'), initialProps: {} });
