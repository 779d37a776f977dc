// Must stay first: without it crypto-es falls back to Math.random.
import 'react-native-get-random-values';

import {parseAppConfig} from '@sotto/domain/appConfig';
import {AppRegistry} from 'react-native';

import appConfig from './app.config.json';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/device/native/createNativeServices';
import {createNativeFirebase} from './src/device/native/firebase';
import {registerBackgroundTasks} from './src/device/native/registerBackgroundTasks';

const firebase = createNativeFirebase(parseAppConfig(appConfig).firebase);
const services = createNativeServices(firebase);

function ReleaseApp() {
  return <App services={services} />;
}

registerBackgroundTasks();
AppRegistry.registerComponent(appName, () => ReleaseApp);
