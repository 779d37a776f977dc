// Must stay first: without it crypto-es falls back to Math.random.
import 'react-native-get-random-values';

import {type ReactElement, use} from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import type {DeviceServices} from '../../src/device/DeviceServices';
import {createNativeServices} from '../../src/device/native/createNativeServices';
import {createNativeFirebase} from '../../src/device/native/firebase';
import {registerBackgroundTasks} from '../../src/device/native/registerBackgroundTasks';
import {createFakeBilling} from '../billing/createFakeBilling';
import {createLauncherStore} from '../billing/createLauncherStore';
import {FIREBASE_OPTIONS} from '../environment';
import {connectEmulators} from '../fakes/connectEmulators';
import {createDevClock} from '../fakes/createDevClock';
import {createFakePlatformSignIn} from '../fakes/createFakePlatformSignIn';
import {addDevMenuItems} from './addDevMenuItems';
import {LAUNCHER_HOST, LAUNCHER_PORTS, LAUNCHER_URL} from './launcherAddress';

async function createPhoneServices(): Promise<DeviceServices> {
  const firebase = connectEmulators(
    createNativeFirebase(FIREBASE_OPTIONS),
    LAUNCHER_HOST,
    LAUNCHER_PORTS,
  );
  const nativeServices = createNativeServices(firebase);
  const billing = createFakeBilling(
    createLauncherStore(LAUNCHER_URL, nativeServices.storage),
  );
  addDevMenuItems(firebase.auth, billing);
  return {
    ...nativeServices,
    billing,
    clock: await createDevClock(LAUNCHER_URL),
    platformSignIn: createFakePlatformSignIn(),
  };
}

const servicesPromise = createPhoneServices();

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerBackgroundTasks();
AppRegistry.registerComponent(appName, () => DevApp);
