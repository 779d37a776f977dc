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

/** Each candidate costs one run of the encoder. */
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
  const sentences = new Set<string>();
  for (const candidate of candidates) {
    const sentence = await formatSentence(candidate);
    if (
      sentence !== null &&
      isAffirmingSentence(sentence) &&
      (await isSuitable(sentence, intention))
    ) {
      sentences.add(sentence);
    }
    if (sentences.size === MAX_SELECTED_COUNT) {
      break;
    }
  }
  return [...sentences].map(text => ({line: `${text}.`, userPhrases: [text]}));
}
