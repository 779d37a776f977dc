import {getPrivatePath} from '@sotto/domain/paths';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {HOUR_MS} from '@sotto/domain/time';
import type {
  analyzeIntentionContract,
  draftAffirmationsContract,
  screenTextsContract,
} from '@sotto/domain/writing';

import {consumeRateLimit} from '../platform/consumeRateLimit';
import type {SignedInContext} from '../platform/context';
import {runUserTransaction} from '../platform/documents';
import {screenLines} from '../safety/screenLines';
import {analyzeIntention} from '../scriptGenerator/analyzeIntention';
import {draftAffirmations} from '../scriptGenerator/draftAffirmations';
import {suggestStyle} from '../scriptGenerator/suggestStyle';

// These calls are free and run the sentence encoder, so they share one limit.
const TEXT_RATE_LIMIT = {maxCount: 300, windowMs: HOUR_MS};

function countTextCall({uid, nowMs}: SignedInContext): Promise<void> {
  return runUserTransaction(uid, transaction =>
    consumeRateLimit(
      transaction,
      getPrivatePath(uid, 'textRateLimit'),
      [TEXT_RATE_LIMIT],
      nowMs,
    ),
  );
}

export async function handleAnalyzeIntention(
  context: SignedInContext,
  {intention}: ParsedRequest<typeof analyzeIntentionContract>,
): Promise<CallableResponse<typeof analyzeIntentionContract>> {
  await countTextCall(context);
  const analysis = await analyzeIntention(intention);
  const themes = analysis.themes.map(themeId => ({
    themeId,
    style: suggestStyle(themeId),
  }));
  return {...analysis, themes};
}

export async function handleDraftAffirmations(
  context: SignedInContext,
  {focus}: ParsedRequest<typeof draftAffirmationsContract>,
): Promise<CallableResponse<typeof draftAffirmationsContract>> {
  await countTextCall(context);
  return draftAffirmations(focus, `${context.uid}:${context.nowMs}`);
}

export async function handleScreenTexts(
  context: SignedInContext,
  {texts}: ParsedRequest<typeof screenTextsContract>,
): Promise<CallableResponse<typeof screenTextsContract>> {
  await countTextCall(context);
  return screenLines(texts);
}
