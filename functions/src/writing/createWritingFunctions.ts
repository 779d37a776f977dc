import {
  analyzeIntentionContract,
  draftAffirmationsContract,
  screenTextsContract,
} from '@sotto/domain/writing';

import {
  createCallable,
  createSignedInCallable,
} from '../platform/createCallable';
import type {FunctionMap} from '../platform/FunctionMap';
import {TEXT_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {
  handleAnalyzeIntention,
  handleDraftAffirmations,
  handleScreenTexts,
} from '../writing/textHandlers';

export function createWritingFunctions(services: ServerServices): FunctionMap {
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
  };
}
