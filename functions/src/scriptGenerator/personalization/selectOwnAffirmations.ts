import {isSpeakableText} from '@sotto/domain/pacing';
import {shuffleItems} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import {LINE_LIMITS} from '@sotto/domain/scripts';
import type {ScriptLine} from '@sotto/domain/scripts';

import {screenText} from '../../safety/screenText';
import {cleanText} from '../../text/cleanText';
import {hasHarmfulGoal} from '../../text/hasHarmfulGoal';
import {isAffirmingSentence} from '../../text/isPositiveText';
import {joinTokens, splitClauses} from '../../text/slots/tokens';
import {capitalizeText} from '../../text/words';
import type {Intention} from '../readIntention';
import {isRelatedText} from './isRelatedText';

/** Bounds the encoder's time. */
const MAX_CANDIDATE_COUNT = 10;
const MAX_SELECTED_COUNT = 3;
/** Leaves room for a tapping point's name. */
const MAX_LENGTH = LINE_LIMITS.max / 2;

/** Returns `affirmation` as one well-formed sentence, or null if it has a misspelled word. */
async function formatSentence(affirmation: string): Promise<string | null> {
  const clauses = await splitClauses(await cleanText(affirmation));
  return clauses.flat().every(({spelling}) => spelling !== null)
    ? capitalizeText(clauses.map(joinTokens).join(', '))
    : null;
}

async function isSuitable(
  affirmation: string,
  intention: Intention,
): Promise<boolean> {
  return (
    (await isRelatedText(affirmation, intention)) &&
    (await screenText(affirmation)).verdict === 'allow' &&
    !(await hasHarmfulGoal(await cleanText(affirmation), 'rawText'))
  );
}

/** Chooses the user's affirmations that are safe, positive and related to `intention`. */
export async function selectOwnAffirmations(
  affirmations: readonly string[],
  intention: Intention,
  random: Random,
): Promise<ScriptLine[]> {
  const candidates = shuffleItems(affirmations, random)
    .filter(text => text.length <= MAX_LENGTH && isSpeakableText(text))
    .slice(0, MAX_CANDIDATE_COUNT);
  const formatted = await Promise.all(candidates.map(formatSentence));
  const sentences = [...new Set(formatted)]
    .filter(sentence => sentence !== null)
    .filter(isAffirmingSentence);
  const selected: string[] = [];
  while (selected.length < MAX_SELECTED_COUNT && sentences.length > 0) {
    // Concurrent checks share one run of the encoder.
    const batch = sentences.splice(0, MAX_SELECTED_COUNT - selected.length);
    const results = await Promise.all(
      batch.map(sentence => isSuitable(sentence, intention)),
    );
    selected.push(...batch.filter((_, index) => results[index]));
  }
  return selected.map(text => ({line: `${text}.`, userPhrases: [text]}));
}
