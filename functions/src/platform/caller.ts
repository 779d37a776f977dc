import {AppError} from '@sotto/domain/errors';
import {getAccountDeletionPath, getUserPath} from '@sotto/domain/paths';
import {isAdult, type Profile, profileSchema} from '@sotto/domain/profile';
import {type EpochMs, parseSnapshot} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';

import {assertNotDeleted, getReference} from './documents';

export interface Caller {
  uid: string;
  /** Null until onboarding ends. */
  profile: Profile | null;
}

/** Refuses a signed-out caller and a deleted account. */
export async function readCaller(uid: string | undefined): Promise<Caller> {
  if (uid === undefined) {
    throw new AppError('unauthenticated', 'The request has no valid ID token');
  }
  const [deletionSnapshot, profileSnapshot] = await getFirestore().getAll(
    getReference(getAccountDeletionPath(uid)),
    getReference(getUserPath(uid)),
  );
  assertNotDeleted(deletionSnapshot);
  return {uid, profile: parseSnapshot(profileSnapshot, profileSchema)};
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
