import {AppError, serializedErrorSchema} from '@sotto/domain/errors';
import type {
  CallableContract,
  CallableRequest,
  CallableResponse,
} from '@sotto/domain/schemas';
import type {
  CallableRequest as HttpsRequest,
  HttpsError,
} from 'firebase-functions/v2/https';

import {createFunctions} from '../../../functions/src/createFunctions';
import type {Mail} from '../../../functions/src/mail/Mailer';
import {createServerContext} from '../../../functions/src/platform/context';
import type {Callable} from '../../../functions/src/platform/createCallable';
import type {ServerServices} from '../../../functions/src/platform/ServerServices';
import type {SpeechSynthesizer} from '../../../functions/src/speech/SpeechSynthesizer';
import {createLoader} from '../../../functions/src/text/createLoader';
import {createLocalSpeechSynthesizer} from '../../../tools/build/buildSpeechRuntime';
import {createDevServices} from '../../functions/createDevServices';
import {runAllSchedules} from '../../functions/runAllSchedules';
import {updateServerSettings} from '../../functions/serverSettings';

const loadSynthesizer = createLoader(createLocalSpeechSynthesizer);

/** Bundling the speech worker is slow, and most tests synthesize nothing. */
const lazySynthesizer: SpeechSynthesizer = {
  renderScript: async (...args) =>
    (await loadSynthesizer()).renderScript(...args),
  speakText: async (...args) => (await loadSynthesizer()).speakText(...args),
  enrollVoice: async (...args) =>
    (await loadSynthesizer()).enrollVoice(...args),
};

function throwAppError(error: HttpsError): never {
  const {code, details} = serializedErrorSchema.parse(error.details);
  throw new AppError(code, error.message, details);
}

/** The real functions in this process, on the Auth and Firestore emulators. Firestore triggers do not fire. */
export async function createTestServer(
  overrides: Partial<ServerServices> = {},
) {
  const sentMails: Mail[] = [];
  const services: ServerServices = {
    ...createDevServices(lazySynthesizer),
    mailer: {
      async sendMail(mail) {
        sentMails.push(mail);
      },
    },
    ...overrides,
  };
  const functions = createFunctions(services);

  /** Rejects with the AppError that the app would see. A null `uid` is a signed-out caller. */
  function callFunction<Contract extends CallableContract>(
    uid: string | null,
    contract: Contract,
    data: CallableRequest<Contract>,
    ipAddress = '127.0.0.1',
  ) {
    const request = {
      data,
      auth: uid === null ? undefined : {uid},
      rawRequest: {get: () => ipAddress},
    };
    const callable = functions[contract.name] as Callable;
    return callable
      .run(request as unknown as HttpsRequest)
      .catch(throwAppError) as Promise<CallableResponse<Contract>>;
  }

  const setClock = (nowMs: number) =>
    updateServerSettings({clockOffsetMs: nowMs - Date.now()});

  return {
    services,
    functions,
    sentMails,
    callFunction,
    setClock,
    advanceClock: async (durationMs: number) =>
      setClock((await services.clock.getNow()) + durationMs),
    createContext: () => createServerContext(services),
    runSchedules: () => runAllSchedules(functions),
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
