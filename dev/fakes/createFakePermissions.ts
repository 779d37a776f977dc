import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/device/permissions';
import type {DevSetting} from './DevSetting';

export type PermissionSettings = Record<
  PermissionName,
  DevSetting<PermissionStatus>
>;

/** Plays a user who accepts every prompt, and allows everything once sent to the system settings. */
export function createFakePermissions(
  statuses: PermissionSettings,
): Permissions {
  return {
    getStatus: async name => statuses[name].getValue(),
    async requestPermission(name) {
      if (statuses[name].getValue() === 'undetermined') {
        statuses[name].setValue('granted');
      }
      return statuses[name].getValue();
    },
    async openSettings() {
      Object.values(statuses).forEach(status => status.setValue('granted'));
    },
  };
}
