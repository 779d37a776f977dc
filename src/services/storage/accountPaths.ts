export const ACCOUNTS_DIRECTORY = 'accounts';

const CACHE_KEY_PATTERN = /^account:([^:]+):cache:/;

/** A sign-out by the user removes every key that starts with `getAccountKey(uid, '')`. */
export function getAccountKey(uid: string, name: string): string {
  return `account:${uid}:${name}`;
}

/** For a copy of the server's data, which an involuntary sign-out removes too. */
export function getCacheKey(uid: string, name: string): string {
  return getAccountKey(uid, `cache:${name}`);
}

/** Null when `key` is not from `getCacheKey`. */
export function parseCacheKeyUid(key: string): string | null {
  return CACHE_KEY_PATTERN.exec(key)?.[1] ?? null;
}

export function getAccountDirectory(uid: string): string {
  return `${ACCOUNTS_DIRECTORY}/${uid}`;
}
