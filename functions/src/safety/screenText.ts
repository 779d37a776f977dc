import type {SafetyResult} from '@sotto/domain/safety';

import {cleanText} from '../text/cleanText';
import {splitWords} from '../text/words';
import {
  classifyRisk,
  FRAGMENT_THRESHOLDS,
  MESSAGE_THRESHOLDS,
} from './classifyRisk';
import {findWorstResult} from './safetyResult';
import {loadSafetyRules, screenWording} from './screenWording';

const WINDOW_WORD_COUNT = 20;
const WINDOW_STRIDE = 12;

/** One embedding of a long text dilutes a single alarming sentence, so its parts are read too. */
function splitWindows(words: readonly string[]): string[] {
  const windows: string[] = [];
  if (words.length > WINDOW_WORD_COUNT + WINDOW_STRIDE) {
    for (
      let end = words.length;
      end > WINDOW_WORD_COUNT - WINDOW_STRIDE;
      end -= WINDOW_STRIDE
    ) {
      windows.push(
        words.slice(Math.max(0, end - WINDOW_WORD_COUNT), end).join(' '),
      );
    }
  }
  return windows;
}

/** Screens anything that a user typed or dictated: an intention, a focus or a chat message. */
export async function screenText(text: string): Promise<SafetyResult> {
  const cleanedText = await cleanText(text);
  const wordingResult = await screenWording(cleanedText);
  if (wordingResult.verdict !== 'allow' || !/[a-z]/.test(cleanedText)) {
    return wordingResult;
  }
  const {hasRiskCue} = await loadSafetyRules();
  const windows = splitWindows(splitWords(cleanedText)).filter(hasRiskCue);
  return findWorstResult([
    ...(await classifyRisk([cleanedText], MESSAGE_THRESHOLDS)),
    ...(await classifyRisk(windows, FRAGMENT_THRESHOLDS)),
  ]);
}
