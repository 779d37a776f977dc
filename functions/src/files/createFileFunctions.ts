import {AppError} from '@sotto/domain/errors';
import {getAuth} from 'firebase-admin/auth';
import {onRequest, type Request} from 'firebase-functions/v2/https';

import {readCaller, requireAdultProfile} from '../platform/caller';
import {convertToHttpsError} from '../platform/convertToHttpsError';
import type {FunctionMap} from '../platform/FunctionMap';
import {FILE_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {assertFileAccess} from './assertFileAccess';

const FILE_PATH_PATTERN =
  /^(?:[\w-]{1,128}\/[\w-]{1,128}\/){1,3}files\/[0-9a-f]{64}$/;

async function verifyBearerToken(
  request: Request,
): Promise<string | undefined> {
  const idToken = request.get('authorization')?.replace('Bearer ', '') ?? '';
  const token = await getAuth()
    .verifyIdToken(idToken)
    .catch(() => undefined);
  return token?.uid;
}

async function readRequestedFile(
  services: ServerServices,
  request: Request,
): Promise<Buffer> {
  const caller = await readCaller(await verifyBearerToken(request));
  requireAdultProfile(caller, await services.clock.getNow());

  const filePath = request.query.path;
  if (typeof filePath !== 'string' || !FILE_PATH_PATTERN.test(filePath)) {
    throw new AppError(
      'invalid-input',
      'Query parameter "path" is not a file path',
    );
  }
  await assertFileAccess(caller.uid, filePath);

  const bytes = await services.fileStore.readFile(filePath);
  if (bytes === null) {
    throw new AppError('not-found', `No file exists at path=${filePath}`);
  }
  return bytes;
}

export function createFileFunctions(services: ServerServices): FunctionMap {
  return {
    // The caller proves its identity with a bearer token, never a cookie, so any origin is safe.
    downloadAudio: onRequest(
      {...FILE_RUNTIME, cors: true},
      async (request, response) => {
        try {
          // Not streamed: production caps a streamed response at 10 MB, and a buffered one at 32 MB.
          const bytes = await readRequestedFile(services, request);
          response
            .type('audio/mp4')
            .set('Cache-Control', 'no-store')
            .send(bytes);
        } catch (error) {
          const httpsError = convertToHttpsError(error);
          response
            .status(httpsError.httpErrorCode.status)
            .json(httpsError.details);
        }
      },
    ),
  };
}
