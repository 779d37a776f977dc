import {getUserPath} from '@sotto/domain/paths';
import {
  approveSessionContract,
  copySessionContract,
  deleteSessionContract,
  rateSessionContract,
  updateDraftContract,
} from '@sotto/domain/sessions';
import {generateScriptContract} from '@sotto/domain/writing';
import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import {createServerContext} from '../platform/context';
import {
  createCallable,
  createTransactionCallable,
} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {
  BACKGROUND_RUNTIME,
  SPEECH_RUNTIME,
  TEXT_RUNTIME,
} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {approveSession} from './approveSession';
import {copySession} from './copySession';
import {deleteSession} from './deleteSession';
import {generateDraft} from './generateDraft';
import {rateSession} from './rateSession';
import {closeDeadRenders} from './render/closeDeadRenders';
import {RENDER_JOB_COLLECTION, renderAttemptSchema} from './render/renderJob';
import {renderSession} from './render/renderSession';
import {
  finishSessionDeletions,
  getSessionDeletionJobPath,
  runSessionDeletionJob,
  sessionDeletionJobSchema,
} from './sessionDeletionJobs';
import {updateDraft} from './updateDraft';

export function createSessionFunctions(services: ServerServices): FunctionMap {
  return {
    generateScript: createTransactionCallable(
      services,
      generateScriptContract,
      generateDraft,
      TEXT_RUNTIME,
    ),
    approveSession: createCallable(
      services,
      approveSessionContract,
      approveSession,
      TEXT_RUNTIME,
    ),
    updateDraft: createCallable(services, updateDraftContract, updateDraft),
    copySession: createCallable(services, copySessionContract, copySession),
    rateSession: createCallable(services, rateSessionContract, rateSession),
    deleteSession: createCallable(
      services,
      deleteSessionContract,
      deleteSession,
    ),
    renderSession: onDocumentCreated(
      {
        ...SPEECH_RUNTIME,
        document: getUserPath('{uid}', RENDER_JOB_COLLECTION, '{jobId}'),
      },
      async event =>
        renderSession(
          await createServerContext(services),
          renderAttemptSchema.parse(event.data?.data()),
        ),
    ),
    closeDeadRenders: createSchedule(
      services,
      'every 2 minutes',
      closeDeadRenders,
    ),
    runSessionDeletionJob: onDocumentCreated(
      {
        ...BACKGROUND_RUNTIME,
        document: getSessionDeletionJobPath('{uid}', '{jobId}'),
      },
      async event =>
        runSessionDeletionJob(
          await createServerContext(services),
          sessionDeletionJobSchema.parse(event.data?.data()),
        ),
    ),
    finishSessionDeletions: createSchedule(
      services,
      'every 10 minutes',
      finishSessionDeletions,
    ),
  };
}
