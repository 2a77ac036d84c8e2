import './simulatePhone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { photoPicker } from '../../adapters/photoPicker';
import App from '../../App';
import { connectToStack } from '../connectToStack';
import { createPushFake } from '../push-fake';
import { browser } from './adapters/browser';
import { files } from './adapters/files';
import { geocoder } from './adapters/geocoder';
import { googleSignIn } from './adapters/googleSignIn';
import { location } from './adapters/location';
import { map } from './adapters/map';
import { network } from './adapters/network';
import Pager from './adapters/Pager';
import { share } from './adapters/share';
import DevicePanel from './DevicePanel';
import { previewStack } from './previewStack';

const { config, firebaseClient } = connectToStack(previewStack, {
  authPersistence: browserLocalPersistence,
});

const dependencies = {
  config,
  firebaseClient,
  storage: AsyncStorage,
  network,
  location,
  geocoder,
  map,
  Pager,
  photoPicker,
  files,
  share,
  browser,
  googleSignIn,
  widgets: { update: async () => {} },
  shortcuts: { subscribe: () => () => {}, setTownNames() {} },
  pushGateway: createPushFake({ stack: previewStack, firebaseClient, storage: AsyncStorage }),
};

registerRootComponent(() => <App dependencies={dependencies} />);

// The panel is outside <body>, which is the phone's screen.
const panelElement = Object.assign(document.createElement('aside'), { className: 'device-panel' });
document.documentElement.append(panelElement);
createRoot(panelElement).render(<DevicePanel />);
