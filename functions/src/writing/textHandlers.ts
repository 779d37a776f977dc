import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {
  analyzeIntentionContract,
  draftAffirmationsContract,
  screenTextsContract,
} from '@sotto/domain/writing';

import type {SignedInContext} from '../platform/context';
import {countUserCall} from '../platform/userRateLimits';
import {screenLines} from '../safety/screenLines';
import {analyzeIntention} from '../scriptGenerator/analyzeIntention';
import {draftAffirmations} from '../scriptGenerator/draftAffirmations';
import {suggestStyle} from '../scriptGenerator/suggestStyle';

export async function handleAnalyzeIntention(
  context: SignedInContext,
  {intention}: ParsedRequest<typeof analyzeIntentionContract>,
): Promise<CallableResponse<typeof analyzeIntentionContract>> {
  await countUserCall(context, 'text');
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
  await countUserCall(context, 'text');
  return draftAffirmations(focus, `${context.uid}:${context.nowMs}`);
}

export async function handleScreenTexts(
  context: SignedInContext,
  {texts}: ParsedRequest<typeof screenTextsContract>,
): Promise<CallableResponse<typeof screenTextsContract>> {
  await countUserCall(context, 'text');
  return screenLines(texts);
}
