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

import {readCaller, requireUid} from './caller';
import {
  createServerContext,
  createUserContext,
  type PublicContext,
  type SignedInContext,
  type TokenContext,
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
  createContext: (
    services: ServerServices,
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
        const context = await createContext(services, request);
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
  async (services, {auth}) => {
    const [context, caller] = await Promise.all([
      createServerContext(services),
      readCaller(auth?.uid),
    ]);
    return createUserContext(context, caller);
  },
);

/** For a handler whose transaction starts with `readUserContext`, which makes the checks of `createCallable` with no request of its own. */
export const createTransactionCallable = createCallableFactory<TokenContext>(
  async (services, {auth}) => ({services, uid: requireUid(auth?.uid)}),
);

/** For calls that an account needs before it has a profile. */
export const createSignedInCallable = createCallableFactory<SignedInContext>(
  async (services, {auth}) => ({
    ...(await createServerContext(services)),
    ...(await readCaller(auth?.uid)),
  }),
);

/** For calls made while signed out. */
export const createPublicCallable = createCallableFactory<PublicContext>(
  async (services, request) => {
    // Google's front end appends the peer address. Earlier entries are the client's own claim.
    const forwardedAddresses = request.rawRequest
      .get('x-forwarded-for')
      ?.split(',');
    return {
      ...(await createServerContext(services)),
      ipAddress: forwardedAddresses?.at(-1)?.trim() ?? 'unknown',
    };
  },
);
