import type {deleteAccountContract} from '@sotto/domain/account';
import {getAccountDeletionPath} from '@sotto/domain/paths';
import type {CallableResponse} from '@sotto/domain/schemas';

import type {SignedInContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {releaseIdentity} from './eraseAccount';

/** The record's trigger erases the data, because that takes longer the older the account is. */
export async function deleteAccount({
  uid,
  nowMs,
}: SignedInContext): Promise<CallableResponse<typeof deleteAccountContract>> {
  // Written first: rules and functions refuse the uid from here on, and the schedule can resume.
  await getReference(getAccountDeletionPath(uid)).set({
    requestedAt: new Date(nowMs),
  });
  await releaseIdentity(uid);
  return {};
}
