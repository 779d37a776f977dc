export type PermissionName = 'microphone' | 'notifications';

/** `denied` means that only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Android reports a permanent denial only to a request. A later check says `undetermined`. */
export function mergePermissionStatus(
  knownStatus: PermissionStatus | null,
  reportedStatus: PermissionStatus,
): PermissionStatus {
  return knownStatus === 'denied' && reportedStatus === 'undetermined'
    ? knownStatus
    : reportedStatus;
}
