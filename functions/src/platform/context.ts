import type {Profile} from '@sotto/domain/profile';
import type {EpochMs} from '@sotto/domain/schemas';

import type {Caller} from './caller';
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

export async function createServerContext(
  services: ServerServices,
): Promise<ServerContext> {
  return {services, nowMs: await services.clock.getNow()};
}
