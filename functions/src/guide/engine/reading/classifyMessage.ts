import type {ClassifiedKind, GuideClassifierName} from '@sotto/content/guide';
import {calculateSum} from '@sotto/domain/pacing';

import {type DialogueState, STAGES} from '../state';
import {createKindLogits} from './contextLogits';
import {isTerse} from './messageParts';
import {predictLabels} from './predictLabels';
import type {AnswerKind} from './UserMessage';

const MIN_REMARK_PROBABILITY = 0.17;
/** To probe further after a remark is worse than to take an answer for one. */
const ANSWER_WEIGHT = 0.75;
const MIN_SIDE_PROBABILITY = 0.12;
const MIN_CLEAR_PROBABILITY = {askedStage: 0.35, otherKind: 0.5};
/** Below these, wording that suits the whole stage is safer than a guess at the category. */
const MIN_CATEGORY_PROBABILITY = {withKeyword: 0.7, withoutKeyword: 0.87};
const MIN_CERTAIN_PROBABILITY = 0.92;
/** A guess at a question costs less, because the alternative is to have no answer. */
const QUESTION_PROBABILITY_BONUS = 0.67;

/** To speak of a death or of abuse on resemblance alone would be hurtful if wrong. */
const KEYWORD_ONLY_CATEGORY_IDS = [
  'abuse',
  'death',
  'petDeath',
  'pregnancyLoss',
];

const ANSWER_KINDS: AnswerKind[] = [...STAGES, 'detail', 'goodNews'];

export interface KindPrediction {
  kind: ClassifiedKind | 'unclear';
  /** The most probable kind on the assumption that the message is an answer. */
  answerKind: AnswerKind;
  /** False when the message resembles another kind nearly as much. */
  isClearAnswer: boolean;
}

export interface CategoryPrediction {
  id: string;
  /** True when the category is sure enough to stand for the user's words in a summary. */
  isCertain: boolean;
}

export function isAnswerKind(kind: string): kind is AnswerKind {
  return ANSWER_KINDS.some(answerKind => answerKind === kind);
}

function findMostProbable<Label extends string>(
  labels: readonly Label[],
  probabilities: Record<string, number>,
): Label {
  return labels.reduce((best, label) =>
    probabilities[label] > probabilities[best] ? label : best,
  );
}

export async function classifyKind(
  cleanedText: string,
  state: DialogueState,
): Promise<KindPrediction> {
  const {probabilities} = await predictLabels(
    'replies',
    cleanedText,
    createKindLogits(cleanedText, state),
  );
  const kinds = Object.keys(probabilities) as ClassifiedKind[];
  const answerKind = findMostProbable(ANSWER_KINDS, probabilities);
  const otherKind = findMostProbable(
    kinds.filter(kind => !isAnswerKind(kind)),
    probabilities,
  );
  // An answer's probability is spread over the stages that it resembles.
  const answerProbability = calculateSum(
    ANSWER_KINDS.map(kind => probabilities[kind]),
  );
  const remarkKind =
    probabilities[otherKind] >= MIN_REMARK_PROBABILITY ? otherKind : 'unclear';
  return {
    kind:
      answerProbability * ANSWER_WEIGHT > probabilities[otherKind]
        ? answerKind
        : remarkKind,
    answerKind,
    isClearAnswer:
      probabilities[answerKind] >=
      MIN_CLEAR_PROBABILITY[
        answerKind === state.prompt ? 'askedStage' : 'otherKind'
      ],
  };
}

/** The kinds that a part of the message seems to be of, as when a belief comes with its origin. */
export async function listSideKinds(
  cleanedText: string,
): Promise<ClassifiedKind[]> {
  if (isTerse(cleanedText)) {
    return [];
  }
  const {probabilities} = await predictLabels('replies', cleanedText);
  return (Object.keys(probabilities) as ClassifiedKind[]).filter(
    kind => probabilities[kind] >= MIN_SIDE_PROBABILITY,
  );
}

/** Returns null unless one category is clearly the best. */
export async function classifyCategory(
  name: Exclude<GuideClassifierName, 'replies'>,
  cleanedText: string,
  getContextLogit: (categoryId: string) => number = () => 0,
): Promise<CategoryPrediction | null> {
  const {probabilities, keywordLabels} = await predictLabels(
    name,
    cleanedText,
    getContextLogit,
  );
  const categoryId = findMostProbable(
    Object.keys(probabilities),
    probabilities,
  );
  const hasKeyword = keywordLabels.includes(categoryId);
  const minProbability =
    MIN_CATEGORY_PROBABILITY[hasKeyword ? 'withKeyword' : 'withoutKeyword'] -
    (name === 'question' ? QUESTION_PROBABILITY_BONUS : 0);
  const isAdmissible =
    categoryId !== 'other' &&
    (hasKeyword || !KEYWORD_ONLY_CATEGORY_IDS.includes(categoryId));
  return isAdmissible && probabilities[categoryId] >= minProbability
    ? {
        id: categoryId,
        isCertain: probabilities[categoryId] >= MIN_CERTAIN_PROBABILITY,
      }
    : null;
}
