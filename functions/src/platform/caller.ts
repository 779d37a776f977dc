import {AppError} from '@sotto/domain/errors';
import {getAccountDeletionPath, getUserPath} from '@sotto/domain/paths';
import {isAdult, type Profile, profileSchema} from '@sotto/domain/profile';
import {type EpochMs, parseSnapshot} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';
import {type DocumentSnapshot, getFirestore} from 'firebase-admin/firestore';

import {getReference} from './documents';

export interface Caller {
  uid: string;
  /** Null until onboarding ends. */
  profile: Profile | null;
}

export function requireUid(uid: string | undefined): string {
  if (uid === undefined) {
    throw new AppError('unauthenticated', 'The request has no valid ID token');
  }
  return uid;
}

export function assertNotDeleted(deletionSnapshot: DocumentSnapshot): void {
  if (deletionSnapshot.exists) {
    throw new AppError(
      'account-deleted',
      `uid=${deletionSnapshot.id} is in accountDeletions`,
    );
  }
}

export function listCallerPaths(uid: string): string[] {
  return [getAccountDeletionPath(uid), getUserPath(uid)];
}

/** Takes the snapshots of `listCallerPaths`, and refuses a deleted account. */
export function parseCaller([
  deletionSnapshot,
  profileSnapshot,
]: DocumentSnapshot[]): Caller {
  assertNotDeleted(deletionSnapshot);
  return {
    uid: profileSnapshot.id,
    profile: parseSnapshot(profileSnapshot, profileSchema),
  };
}

/** Refuses a signed-out caller and a deleted account. */
export async function readCaller(uid: string | undefined): Promise<Caller> {
  const references = listCallerPaths(requireUid(uid)).map(getReference);
  return parseCaller(await getFirestore().getAll(...references));
}

export function requireAdultProfile(
  {uid, profile}: Caller,
  nowMs: EpochMs,
): Profile {
  if (
    profile === null ||
    !isAdult(profile.birthDate, getLocalDate(nowMs, profile.timezone))
  ) {
    throw new AppError('profile-required', `uid=${uid} has no adult profile`);
  }
  return profile;
}
