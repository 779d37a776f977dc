import {getUserPath} from '@sotto/domain/paths';
import {reportContentContract} from '@sotto/domain/reports';
import {
  approveSessionContract,
  copySessionContract,
  deleteSessionContract,
  rateSessionContract,
  updateDraftContract,
} from '@sotto/domain/sessions';
import {
  analyzeIntentionContract,
  draftAffirmationsContract,
  generateScriptContract,
  screenTextsContract,
} from '@sotto/domain/writing';
import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import {createServerContext} from '../platform/context';
import {
  createCallable,
  createSignedInCallable,
  createTransactionCallable,
} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {SPEECH_RUNTIME, TEXT_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {approveSession} from './approveSession';
import {copySession} from './copySession';
import {deleteSession} from './deleteSession';
import {generateDraft} from './generateDraft';
import {rateSession} from './rateSession';
import {closeDeadRenders} from './render/closeDeadRenders';
import {RENDER_JOB_COLLECTION, renderAttemptSchema} from './render/renderJob';
import {renderSession} from './render/renderSession';
import {reportContent} from './reportContent';
import {
  handleAnalyzeIntention,
  handleDraftAffirmations,
  handleScreenTexts,
} from './textHandlers';
import {updateDraft} from './updateDraft';

export function createSessionFunctions(services: ServerServices): FunctionMap {
  return {
    draftAffirmations: createSignedInCallable(
      services,
      draftAffirmationsContract,
      handleDraftAffirmations,
      TEXT_RUNTIME,
    ),
    screenTexts: createSignedInCallable(
      services,
      screenTextsContract,
      handleScreenTexts,
      TEXT_RUNTIME,
    ),
    analyzeIntention: createCallable(
      services,
      analyzeIntentionContract,
      handleAnalyzeIntention,
      TEXT_RUNTIME,
    ),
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
    reportContent: createCallable(
      services,
      reportContentContract,
      reportContent,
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
  };
}
