import type {SafetyResult} from '@sotto/domain/safety';
import type {ThemeId} from '@sotto/domain/themes';

import {findWorstResult} from '../safety/safetyResult';
import {screenText} from '../safety/screenText';
import {scoreThemes, TOP_THEME_COUNT} from '../text/classifyThemes';
import type {ThemeScore} from '../text/classifyThemes';
import {cleanText} from '../text/cleanText';
import {normalizeText} from '../text/normalizeText';
import type {ScriptRequest} from './scriptRequest';

const MIN_BLEND_PROBABILITY = 0.2;
/** These contradict one another: "my mom died" must not get text about family visits. */
const RELATION_THEMES: ThemeId[] = [
  'grief',
  'heartbreak',
  'past',
  'loneliness',
  'finding_love',
  'relationship',
  'family',
  'parenting',
];
const GOAL_OPENING = 'i want to ';
/** Users often retype part of the prompt that they are completing. */
const RETYPED_OPENING = /^(?:(?:i )?(?:want|would like|need) )?to /;

export interface Intention {
  safety: SafetyResult;
  /** The goal completion as a sentence, if there is one, and the intention's text. */
  texts: string[];
  /** `texts` as one cleaned text. */
  cleanedText: string;
  /** The top three, beginning with the main theme. */
  themes: ThemeId[];
  /** The main theme, and a second one when the intention clearly has two. */
  usedThemes: ThemeId[];
  /** True when the user chose another theme than the classifier's. */
  isThemeCorrected: boolean;
}

function createGoalSentences(goal: string): string[] {
  const completion = normalizeText(goal).replace(RETYPED_OPENING, '');
  if (completion === '') {
    return [];
  }
  return [completion.startsWith('i ') ? completion : GOAL_OPENING + completion];
}

function isBlend([main, second]: ThemeScore[]): boolean {
  return (
    second.probability >= MIN_BLEND_PROBABILITY &&
    second.keywordScore >= 1 &&
    ![main, second].every(({themeId}) => RELATION_THEMES.includes(themeId))
  );
}

export async function readIntention({
  text,
  goal,
  themeId,
}: Pick<ScriptRequest, 'text' | 'goal' | 'themeId'>): Promise<Intention> {
  const texts = [...createGoalSentences(goal ?? ''), text];
  const safety = findWorstResult(await Promise.all(texts.map(screenText)));
  const scores = await scoreThemes(texts.join('. '));
  const rankedThemes = scores.map(score => score.themeId);
  const mainTheme = themeId ?? rankedThemes[0];
  const themes = [...new Set([mainTheme, ...rankedThemes])].slice(
    0,
    TOP_THEME_COUNT,
  );
  const isThemeCorrected = mainTheme !== rankedThemes[0];
  // A user who corrected the theme gets that theme alone.
  const usedCount = !isThemeCorrected && isBlend(scores) ? 2 : 1;
  return {
    safety,
    texts,
    cleanedText: await cleanText(texts.join('. ')),
    themes,
    usedThemes: themes.slice(0, usedCount),
    isThemeCorrected,
  };
}
