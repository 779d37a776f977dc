import AsyncStorage from '@react-native-async-storage/async-storage';

import {systemClock} from '../clock';
import type {DeviceServices} from '../DeviceServices';
import type {FirebaseHandles} from '../firebase';
import {syncFirestoreNetwork} from '../syncFirestoreNetwork';
import {createNativeBilling} from './billing';
import {nativeDisplay} from './display';
import {createNativeFiles} from './files';
import {nativeHaptics} from './haptics';
import {createNativeNetwork} from './network';
import {nativePermissions} from './permissions';
import {createNativePlatformSignIn} from './platformSignIn';
import {createNativePush} from './push';
import {createNativeRecorder} from './recorder';
import {nativeSecureStorage} from './secureStorage';
import {createNativeSharing} from './sharing';
import {createNativeSoundPlayer} from './soundPlayer';
import {createNativeTranscriber} from './transcriber';
import {nativeViews} from './views';
import {createNativeVoicePlayer} from './voicePlayer';
import {createNativeWidget} from './widget';

export function createNativeServices(
  firebase: FirebaseHandles,
): DeviceServices {
  const network = createNativeNetwork();
  syncFirestoreNetwork(firebase.firestore, network);
  return {
    billing: createNativeBilling(),
    clock: systemClock,
    display: nativeDisplay,
    files: createNativeFiles(),
    firebase,
    haptics: nativeHaptics,
    network,
    permissions: nativePermissions,
    platformSignIn: createNativePlatformSignIn(),
    push: createNativePush(),
    recorder: createNativeRecorder(),
    secureStorage: nativeSecureStorage,
    sharing: createNativeSharing(),
    soundPlayer: createNativeSoundPlayer(),
    storage: AsyncStorage,
    transcriber: createNativeTranscriber(),
    views: nativeViews,
    voicePlayer: createNativeVoicePlayer(),
    widget: createNativeWidget(),
  };
}
