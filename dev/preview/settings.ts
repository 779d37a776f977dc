import type {PermissionStatus} from '../../src/device/permissions';
import type {NetworkState} from '../fakes/createFakeNetwork';
import type {PermissionSettings} from '../fakes/createFakePermissions';
import {createStoredSetting} from './createStoredSetting';

export const LAUNCHER_URL = window.location.origin;

export const networkSetting = createStoredSetting<NetworkState>(
  'network',
  'online',
);

export const FONT_SCALES = ['1', '1.3', '2'] as const;

export const fontScaleSetting = createStoredSetting<string>('fontScale', '1');

export const permissionSettings: PermissionSettings = {
  microphone: createStoredSetting<PermissionStatus>(
    'microphone',
    'undetermined',
  ),
  notifications: createStoredSetting<PermissionStatus>(
    'notifications',
    'undetermined',
  ),
};
