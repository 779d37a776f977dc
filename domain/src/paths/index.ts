/** Everything about one user lives below this path, so one recursive delete removes it. */
export function getUserPath(uid: string, ...segments: string[]): string {
  return ['users', uid, ...segments].join('/');
}

type StateName =
  'entitlement' | 'balance' | 'streak' | 'program' | 'voiceClone' | 'guide';

/** A single document that the server writes and its owner reads. */
export function getStatePath(uid: string, name: StateName): string {
  return getUserPath(uid, 'state', name);
}

/** A single document that only the server reads and writes. */
export function getPrivatePath(uid: string, name: string): string {
  return getUserPath(uid, 'private', name);
}

export function getAccountDeletionPath(uid: string): string {
  return `accountDeletions/${uid}`;
}

/** A stored file's path ends in the SHA-256 of its bytes, in hexadecimal. */
export function getFileHash(filePath: string): string {
  return filePath.slice(filePath.lastIndexOf('/') + 1);
}
