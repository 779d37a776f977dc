import {isSpeakableText} from '@sotto/domain/pacing';
import {shuffleItems} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import {LINE_LIMITS} from '@sotto/domain/scripts';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {screenText} from '../../safety/screenText';
import {classifyThemes} from '../../text/classifyThemes';
import {cleanText} from '../../text/cleanText';
import {hasHarmfulGoal} from '../../text/hasHarmfulGoal';
import {isPositiveText} from '../../text/isPositiveText';
import {joinTokens, splitClauses} from '../../text/slots/tokens';
import {capitalizeText} from '../../text/words';

/** Each candidate costs one run of the encoder. */
const MAX_CANDIDATE_COUNT = 10;
const MAX_SELECTED_COUNT = 3;
/** Leaves room for a tapping point's name. */
const MAX_LENGTH = LINE_LIMITS.max / 2;

/** An affirmation of one's own worth suits a session on any theme. */
const UNIVERSAL_THEME: ThemeId = 'self_worth';

/** Returns `affirmation` as one well-formed sentence, or null if it has a misspelled word. */
async function formatSentence(affirmation: string): Promise<string | null> {
  const clauses = await splitClauses(await cleanText(affirmation));
  return clauses.flat().every(({spelling}) => spelling !== null)
    ? capitalizeText(clauses.map(joinTokens).join(', '))
    : null;
}

async function isSuitable(
  affirmation: string,
  themeIds: readonly ThemeId[],
): Promise<boolean> {
  const ownThemeIds = await classifyThemes(affirmation);
  const isRelevant =
    ownThemeIds[0] === UNIVERSAL_THEME ||
    ownThemeIds.some(themeId => themeIds.includes(themeId));
  return (
    isRelevant &&
    (await screenText(affirmation)).verdict === 'allow' &&
    !(await hasHarmfulGoal(await cleanText(affirmation), 'rawText'))
  );
}

/** Chooses the user's affirmations that are safe, positive and related to `themeIds`. */
export async function selectOwnAffirmations(
  affirmations: readonly string[],
  themeIds: readonly ThemeId[],
  random: Random,
): Promise<ScriptLine[]> {
  const candidates = shuffleItems(affirmations, random)
    .filter(text => text.length <= MAX_LENGTH && isSpeakableText(text))
    .slice(0, MAX_CANDIDATE_COUNT);
  const sentences = new Set<string>();
  for (const candidate of candidates) {
    const sentence = await formatSentence(candidate);
    if (
      sentence !== null &&
      sentences.size < MAX_SELECTED_COUNT &&
      isPositiveText(sentence) &&
      (await isSuitable(sentence, themeIds))
    ) {
      sentences.add(sentence);
    }
  }
  return [...sentences].map(text => ({line: `${text}.`, userPhrases: [text]}));
}
