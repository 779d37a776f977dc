import type {SafetyResult} from '@sotto/domain/safety';
import type {ThemeId} from '@sotto/domain/themes';

import {findWorstResult} from '../safety/safetyResult';
import {screenText} from '../safety/screenText';
import {scoreThemes, TOP_THEME_COUNT} from '../text/classifyThemes';
import type {ThemeScore} from '../text/classifyThemes';
import {normalizeText} from '../text/normalizeText';
import type {ScriptRequest} from './scriptRequest';

const MIN_BLEND_PROBABILITY = 0.2;
const GOAL_OPENING = 'i want to ';
/** Users often retype part of the prompt that they are completing. */
const RETYPED_OPENING = /^(?:(?:i )?(?:want|would like|need) )?to /;

export interface Intention {
  safety: SafetyResult;
  /** The goal completion as a sentence, if there is one, and the intention's text. */
  texts: string[];
  /** The top three, beginning with the main theme. */
  themes: ThemeId[];
  /** The main theme, and a second one when the intention clearly has two. */
  usedThemes: ThemeId[];
}

function createGoalSentences(goal: string): string[] {
  const completion = normalizeText(goal).replace(RETYPED_OPENING, '');
  if (completion === '') {
    return [];
  }
  return [completion.startsWith('i ') ? completion : GOAL_OPENING + completion];
}

function isBlendable({probability, keywordScore}: ThemeScore): boolean {
  return probability >= MIN_BLEND_PROBABILITY && keywordScore >= 1;
}

export async function readIntention({
  text,
  goal,
  themeId,
}: ScriptRequest): Promise<Intention> {
  const texts = [...createGoalSentences(goal ?? ''), text];
  const safety = findWorstResult(await Promise.all(texts.map(screenText)));
  const scores = await scoreThemes(texts.join('. '));
  const rankedThemes = scores.map(score => score.themeId);
  const mainTheme = themeId ?? rankedThemes[0];
  const themes = [...new Set([mainTheme, ...rankedThemes])].slice(
    0,
    TOP_THEME_COUNT,
  );
  // A user who corrected the theme gets that theme alone.
  const isBlend = mainTheme === rankedThemes[0] && isBlendable(scores[1]);
  return {safety, texts, themes, usedThemes: themes.slice(0, isBlend ? 2 : 1)};
}
