import type {Profile} from '@sotto/domain/profile';
import type {EpochMs} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';

import {
  type Caller,
  listCallerPaths,
  parseCaller,
  requireAdultProfile,
} from './caller';
import {prefetchDocuments} from './documents';
import type {ServerServices} from './ServerServices';

/** What every handler receives. */
export interface ServerContext {
  services: ServerServices;
  /** The time at which the invocation started. */
  nowMs: EpochMs;
}

export interface PublicContext extends ServerContext {
  ipAddress: string;
}

export type SignedInContext = ServerContext & Caller;

export interface UserContext extends ServerContext {
  uid: string;
  profile: Profile;
}

/** A caller whose ID token is valid, and whose account has not been read yet. */
export interface TokenContext {
  services: ServerServices;
  uid: string;
}

export async function createServerContext(
  services: ServerServices,
): Promise<ServerContext> {
  return {services, nowMs: await services.clock.getNow()};
}

export function createUserContext(
  context: ServerContext,
  caller: Caller,
): UserContext {
  return {
    ...context,
    uid: caller.uid,
    profile: requireAdultProfile(caller, context.nowMs),
  };
}

/**
 * Refuses a deleted account and one with no adult profile. As the first read of `transaction`,
 * it gets the account and `prefetchPaths` in one request.
 */
export async function readUserContext(
  transaction: Transaction,
  {services, uid}: TokenContext,
  prefetchPaths: string[],
): Promise<UserContext> {
  const [snapshots, context] = await Promise.all([
    prefetchDocuments(transaction, [...listCallerPaths(uid), ...prefetchPaths]),
    createServerContext(services),
  ]);
  return createUserContext(context, parseCaller(snapshots));
}
