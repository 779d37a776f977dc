import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Display} from './display';
import type {Files} from './files';
import type {FirebaseHandles} from './firebase';
import type {Haptics} from './haptics';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {Network} from './network';
import type {Permissions} from './permissions';
import type {PlatformSignIn} from './platformSignIn';
import type {Push} from './push';
import type {Recorder} from './recorder';
import type {Sharing} from './sharing';
import type {SoundPlayer} from './soundPlayer';
import type {Transcriber} from './transcriber';
import type {Views} from './views';
import type {VoicePlayer} from './voicePlayer';
import type {Widget} from './widget';

/** Everything that differs between a phone and a test. An entry point builds it. */
export interface DeviceServices {
  billing: Billing;
  clock: Clock;
  display: Display;
  files: Files;
  firebase: FirebaseHandles;
  haptics: Haptics;
  network: Network;
  permissions: Permissions;
  platformSignIn: PlatformSignIn;
  push: Push;
  recorder: Recorder;
  secureStorage: SecureStorage;
  sharing: Sharing;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  transcriber: Transcriber;
  views: Views;
  voicePlayer: VoicePlayer;
  widget: Widget;
}
