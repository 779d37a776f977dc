import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {Permissions, PermissionStatus} from '../permissions';

const MICROPHONE =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

export const nativePermissions: Permissions = {
  async getStatus(name) {
    if (name === 'microphone') {
      return STATUSES[await check(MICROPHONE)];
    }
    return STATUSES[(await checkNotifications()).status];
  },
  async requestPermission(name) {
    if (name === 'microphone') {
      return STATUSES[await request(MICROPHONE)];
    }
    return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
  },
  openSettings: () => openSettings(),
};
