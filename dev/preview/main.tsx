import {fontScaleSetting} from './settings';
import {applyTextSize} from './applyTextSize';
import {signInWithCustomToken} from 'firebase/auth';
import {AppRegistry} from 'react-native';

import {App} from '../../src/App';
import type {DeviceServices} from '../../src/device/DeviceServices';
import {createPreviewServices} from './createPreviewServices';
import {mountDevPanel} from './panel/mountDevPanel';

/** Browser tests open the preview as `/?token=CUSTOM_TOKEN`. */
async function signInFromUrl({firebase}: DeviceServices): Promise<void> {
  const token = new URLSearchParams(window.location.search).get('token');
  if (token) {
    await signInWithCustomToken(firebase.auth, token);
    window.history.replaceState(null, '', '/');
  }
}

async function main(): Promise<void> {
  const services = await createPreviewServices();
  await signInFromUrl(services);
  applyTextSize(Number(fontScaleSetting.getValue()));
  fontScaleSetting.onChange(() => window.location.reload());

  AppRegistry.registerComponent('Sotto', () => App);
  AppRegistry.runApplication('Sotto', {
    rootTag: document.getElementById('app'),
    initialProps: {services},
  });
  mountDevPanel(services);
}

main();
