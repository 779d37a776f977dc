import AsyncStorage from '@react-native-async-storage/async-storage';

import type {DeviceServices} from '../../src/device/DeviceServices';
import {syncFirestoreNetwork} from '../../src/device/syncFirestoreNetwork';
import {createDevClock} from '../fakes/createDevClock';
import {createFakeDisplay} from '../fakes/createFakeDisplay';
import {createFakeHaptics} from '../fakes/createFakeHaptics';
import {createFakeNetwork} from '../fakes/createFakeNetwork';
import {createFakePermissions} from '../fakes/createFakePermissions';
import {createFakeWidget} from '../fakes/createFakeWidget';
import {createMemoryStorage} from '../fakes/createMemoryStorage';
import {createPreviewBilling} from './services/billing';
import {createPreviewFiles} from './services/files';
import {createPreviewFirebase} from './services/firebase';
import {createPreviewPlatformSignIn} from './services/platformSignIn';
import {createPreviewPush} from './services/push';
import {createPreviewRecorder} from './services/recorder';
import {createPreviewSharing} from './services/sharing';
import {createPreviewSoundPlayer} from './services/soundPlayer';
import {createPreviewTranscriber} from './services/transcriber';
import {previewViews} from './services/views';
import {createPreviewVoicePlayer} from './services/voicePlayer';
import {LAUNCHER_URL, networkSetting, permissionSettings} from './settings';

export async function createPreviewServices(): Promise<DeviceServices> {
  const clock = await createDevClock(LAUNCHER_URL);
  const permissions = createFakePermissions(permissionSettings);
  const firebase = createPreviewFirebase();
  const network = createFakeNetwork(networkSetting);
  syncFirestoreNetwork(firebase.firestore, network);
  return {
    billing: createPreviewBilling(),
    clock,
    display: createFakeDisplay(),
    files: createPreviewFiles(),
    firebase,
    haptics: createFakeHaptics(),
    network,
    permissions,
    platformSignIn: createPreviewPlatformSignIn(),
    push: createPreviewPush(clock, permissions),
    recorder: createPreviewRecorder(),
    secureStorage: createMemoryStorage(),
    sharing: createPreviewSharing(),
    soundPlayer: createPreviewSoundPlayer(),
    storage: AsyncStorage,
    transcriber: createPreviewTranscriber(),
    views: previewViews,
    voicePlayer: createPreviewVoicePlayer(),
    widget: createFakeWidget(),
  };
}
