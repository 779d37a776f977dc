import {
  ANSWER_LEXICON,
  REPLY_CLASSIFIER,
  type ReplyLabel,
} from '@sotto/content/guide';

import {scoreThemes, type ThemeScore} from '../../../text/classifyThemes';
import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {
  extractFeatures,
  predictProbabilities,
} from '../../../text/linearClassifier';
import type {Clause} from '../../../text/slots/tokens';
import {compilePatterns} from '../../../text/words';
import type {Stage} from '../state';
import {findCertainTheme} from '../topic';
import {type Feelings, findFeelings, hasSelfJudgment} from './findFeelings';
import {createKeyMatcher} from './patterns';
import {readClauses} from './clauses';

/** The part of a message that is about the user. */
export interface Answer {
  content: string;
  /** The clauses that may be said back. */
  clauses: Clause[];
  /** The stages for which the wording has an explicit cue. */
  cuedStages: Stage[];
  labelProbabilities: Record<ReplyLabel, number>;
  themeScores: ThemeScore[];
  feelings: Feelings | null;
  isPast: boolean;
  isSelfJudgment: boolean;
  hasHarmfulGoal: boolean;
}

interface AnswerSource {
  content: string;
  typedText: string;
  /** The cleaned text that the classifiers read. */
  classifiedText: string;
}

const VENGEANCE = compilePatterns(ANSWER_LEXICON.vengeance);
export const DOWNTURN = compilePatterns(ANSWER_LEXICON.downturn);

const listCuedStages = createKeyMatcher(ANSWER_LEXICON.cues);

export function hasPersonalCue({
  content,
  cuedStages,
  feelings,
  isSelfJudgment,
  themeScores,
}: Answer): boolean {
  if (content.startsWith('you ')) {
    return false;
  }
  return (
    cuedStages.length > 0 ||
    feelings !== null ||
    isSelfJudgment ||
    findCertainTheme(themeScores) !== null
  );
}

export async function classifyReply(
  cleanedText: string,
): Promise<Record<ReplyLabel, number>> {
  const [features] = await extractFeatures([cleanedText]);
  return predictProbabilities(REPLY_CLASSIFIER, features);
}

export async function readAnswer({
  content,
  typedText,
  classifiedText,
}: AnswerSource): Promise<Answer> {
  const clauses = await readClauses(content, typedText);
  const isSelfJudgment = hasSelfJudgment(content);
  // "On Friday" marks an example only in the past.
  const isPast = clauses.flat().some(({tags}) => tags.has('PastTense'));
  return {
    content,
    clauses,
    cuedStages: listCuedStages(content).filter(
      stage => stage !== 'example' || isPast,
    ),
    labelProbabilities: await classifyReply(classifiedText),
    themeScores: await scoreThemes(classifiedText),
    feelings: findFeelings(content),
    isPast,
    isSelfJudgment,
    hasHarmfulGoal:
      VENGEANCE.test(content) ||
      (await hasHarmfulGoal(classifiedText, 'slots')),
  };
}
