import type {
  CallableContract,
  CallableResponse,
  ParsedRequest,
} from '@sotto/domain/schemas';
import {
  type CallableFunction,
  type CallableRequest,
  onCall,
} from 'firebase-functions/v2/https';

import {readCaller, requireAdultProfile} from './caller';
import {
  createServerContext,
  type PublicContext,
  type ServerContext,
  type SignedInContext,
  type UserContext,
} from './context';
import {convertToHttpsError} from './convertToHttpsError';
import {parseRequest} from './parseRequest';
import {DEFAULT_RUNTIME, type RuntimeOptions} from './runtimeOptions';
import type {ServerServices} from './ServerServices';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type CallableFactory<Context> = <Contract extends CallableContract>(
  services: ServerServices,
  contract: Contract,
  handleRequest: (
    context: Context,
    request: ParsedRequest<Contract>,
  ) => Promise<CallableResponse<Contract>>,
  runtimeOptions?: RuntimeOptions,
) => Callable;

function createCallableFactory<Context>(
  extendContext: (
    context: ServerContext,
    request: CallableRequest,
  ) => Promise<Context>,
): CallableFactory<Context> {
  return (
    services,
    contract,
    handleRequest,
    runtimeOptions = DEFAULT_RUNTIME,
  ) =>
    onCall<unknown, Promise<unknown>>(runtimeOptions, async request => {
      try {
        const context = await extendContext(
          await createServerContext(services),
          request,
        );
        return await handleRequest(
          context,
          parseRequest(contract, request.data),
        );
      } catch (error) {
        throw convertToHttpsError(error);
      }
    });
}

/** For a signed-in adult with a profile. This is the usual kind. */
export const createCallable = createCallableFactory<UserContext>(
  async (context, request) => {
    const caller = await readCaller(request.auth?.uid);
    return {
      ...context,
      uid: caller.uid,
      profile: requireAdultProfile(caller, context.nowMs),
    };
  },
);

/** For calls that an account needs before it has a profile. */
export const createSignedInCallable = createCallableFactory<SignedInContext>(
  async (context, request) => ({
    ...context,
    ...(await readCaller(request.auth?.uid)),
  }),
);

/** For calls made while signed out. */
export const createPublicCallable = createCallableFactory<PublicContext>(
  async (context, request) => {
    // Google's front end appends the peer address. Earlier entries are the client's own claim.
    const forwardedAddresses = request.rawRequest
      .get('x-forwarded-for')
      ?.split(',');
    return {
      ...context,
      ipAddress: forwardedAddresses?.at(-1)?.trim() ?? 'unknown',
    };
  },
);
