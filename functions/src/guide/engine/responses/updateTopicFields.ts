import {findAspiration, findWish, isAspirational} from '../reading/findGoal';
import {findOccasion, findPeriod} from '../reading/findTimes';
import {isTerse} from '../reading/messageParts';
import type {Answer} from '../reading/UserMessage';
import {
  findBeliefQuote,
  quoteMessage,
  findIssueStatement,
  restateMessage,
  findOriginQuote,
} from '../reading/reflections';
import type {Stage, Topic} from '../state';
import {findCategory} from './findCategory';

const MAX_BRIEF_WORD_COUNT = 12;

/** A problem or a belief that was misread as an aspiration must not become a session's goal. */
function extractGoalFields(answer: Answer): Partial<Topic> {
  const {sentences, content, isClear, isSelfJudgment, stage} = answer;
  const goal = isClear ? findAspiration(sentences) : findWish(sentences);
  if (goal !== null || stage !== 'aspiration' || !isClear) {
    return {goal};
  }
  // The aspiration "keep working" is tagged as the statement "I keep working".
  const hasRestoredSubject =
    sentences[0]?.[0]?.word === 'i' && !/\bi\b/.test(content);
  const isSummarized = answer.isCategoryCertain || isTerse(content);
  return {
    goal: isSummarized ? findCategory(answer)?.summary : null,
    goalQuote:
      isAspirational(content) && !isSelfJudgment && !hasRestoredSubject
        ? quoteMessage(sentences)
        : null,
  };
}

/** What `answer` tells about `stage`. A missing or null field leaves the topic's note as it is. */
function extractFields(answer: Answer, stage: Stage): Partial<Topic> {
  const {sentences, content, feelings, categoryId} = answer;
  const summary =
    stage === answer.stage && answer.isCategoryCertain
      ? findCategory(answer)?.summary
      : null;
  // In a long account, a time or a person may be incidental.
  const isBrief = sentences.flat().length <= MAX_BRIEF_WORD_COUNT;
  switch (stage) {
    case 'issue':
      return {
        situationId: findCategory(answer) ? categoryId : null,
        issueSummary:
          isTerse(content) || categoryId === 'constant' ? null : summary,
        issue: findIssueStatement(sentences),
        issueMirror: sentences.length === 1 ? restateMessage(sentences) : null,
        feeling: feelings?.phrase,
        goal: answer.hasHarmfulGoal ? null : findWish(sentences),
      };
    case 'example':
      return answer.kind === 'example' && categoryId !== 'constant'
        ? {occasion: findOccasion(content)}
        : {};
    case 'feeling':
      return {feeling: feelings?.phrase ?? summary};
    case 'belief':
      return {
        belief:
          answer.isSelfJudgment || !answer.isClear || answer.stage === 'feeling'
            ? null
            : findBeliefQuote(sentences),
        beliefSummary: summary,
        hasSelfJudgment: answer.isSelfJudgment,
      };
    case 'origin':
      return {
        origin: {
          quote:
            categoryId === 'abuse'
              ? null
              : findOriginQuote(sentences, stage === answer.stage),
          period: summary ?? (isBrief ? findPeriod(content) : null),
        },
      };
    case 'protection':
      return {protection: summary};
    case 'aspiration':
      return answer.hasHarmfulGoal ? {} : extractGoalFields(answer);
  }
}

/** A later answer replaces a note, except that the first issue and the first origin stand. */
export function updateTopicFields(
  topic: Topic,
  answer: Answer,
  stage: Stage,
): void {
  const notes = Object.entries(extractFields(answer, stage)).filter(
    ([field, note]) =>
      Boolean(note) &&
      !(['issue', 'origin'].includes(stage) && topic[field as keyof Topic]),
  );
  if (notes.some(([field]) => field === 'goal')) {
    topic.goalQuote = null;
  }
  Object.assign(topic, Object.fromEntries(notes));
}
