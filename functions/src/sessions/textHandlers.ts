import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {
  analyzeIntentionContract,
  draftAffirmationsContract,
  screenTextsContract,
} from '@sotto/domain/writing';

import type {SignedInContext} from '../platform/context';
import {runUserTransaction} from '../platform/documents';
import {consumeUserRateLimit} from '../platform/userRateLimits';
import {screenLines} from '../safety/screenLines';
import {analyzeIntention} from '../scriptGenerator/analyzeIntention';
import {draftAffirmations} from '../scriptGenerator/draftAffirmations';
import {suggestStyle} from '../scriptGenerator/suggestStyle';

function countTextCall(context: SignedInContext): Promise<void> {
  return runUserTransaction(context.uid, transaction =>
    consumeUserRateLimit(transaction, context, 'text'),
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
