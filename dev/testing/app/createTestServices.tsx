import {TextInput, View} from 'react-native';

import type {DeviceServices} from '../../../src/device/DeviceServices';
import type {PermissionStatus} from '../../../src/device/permissions';
import type {Views} from '../../../src/device/views';
import {createFakeBilling} from '../../billing/createFakeBilling';
import {createFakeDisplay} from '../../fakes/createFakeDisplay';
import {createFakeFiles} from '../../fakes/createFakeFiles';
import {createFakeHaptics} from '../../fakes/createFakeHaptics';
import {
  createFakeNetwork,
  type NetworkState,
} from '../../fakes/createFakeNetwork';
import {createFakePermissions} from '../../fakes/createFakePermissions';
import {createFakePlatformSignIn} from '../../fakes/createFakePlatformSignIn';
import {createFakeRecorder} from '../../fakes/createFakeRecorder';
import {createFakeSharing} from '../../fakes/createFakeSharing';
import {createFakeSoundPlayer} from '../../fakes/createFakeSoundPlayer';
import {createFakeTranscriber} from '../../fakes/createFakeTranscriber';
import {createFakeVoicePlayer} from '../../fakes/createFakeVoicePlayer';
import {createFakeWidget} from '../../fakes/createFakeWidget';
import {createMemoryStorage} from '../../fakes/createMemoryStorage';
import {createDevSetting} from '../../fakes/DevSetting';
import {createFakePush} from '../../push/createFakePush';
import {createDisconnectedFirebase} from './createDisconnectedFirebase';

export const TEST_NOW_MS = Date.parse('2027-03-10T12:00:00Z');

const testViews: Views = {
  Gradient: ({style, children}) => <View style={style}>{children}</View>,
  DateTimePicker: ({accessibilityLabel, value, onChange}) => (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  ),
  pickerPresentation: 'inline',
};

/** Fakes for every device service. `settings` changes the clock, the network and the permissions. */
export function createTestServices() {
  const settings = {
    nowMs: createDevSetting(TEST_NOW_MS),
    timezone: createDevSetting('UTC'),
    network: createDevSetting<NetworkState>('online'),
    permissions: {
      microphone: createDevSetting<PermissionStatus>('undetermined'),
      notifications: createDevSetting<PermissionStatus>('undetermined'),
    },
  };
  const clock = {
    getNow: settings.nowMs.getValue,
    getTimezone: settings.timezone.getValue,
  };
  const permissions = createFakePermissions(settings.permissions);
  const files = createFakeFiles();
  const services = {
    billing: createFakeBilling(),
    clock,
    display: createFakeDisplay(),
    files,
    firebase: createDisconnectedFirebase(),
    haptics: createFakeHaptics(),
    network: createFakeNetwork(settings.network),
    permissions,
    platformSignIn: createFakePlatformSignIn(),
    push: createFakePush(clock, permissions),
    recorder: createFakeRecorder(files),
    secureStorage: createMemoryStorage(),
    sharing: createFakeSharing(),
    soundPlayer: createFakeSoundPlayer(),
    storage: createMemoryStorage(),
    transcriber: createFakeTranscriber(),
    views: testViews,
    voicePlayer: createFakeVoicePlayer(),
    widget: createFakeWidget(),
  } satisfies DeviceServices;
  return {...services, settings, uid: 'test-user'};
}

export type TestServices = ReturnType<typeof createTestServices>;
