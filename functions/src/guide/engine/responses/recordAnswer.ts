import {ANSWER_LEXICON, SITUATIONS} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import type {Answer} from '../reading/UserMessage';
import {type Stage, STAGES, type Topic} from '../state';
import {
  addThemeEvidence,
  closeStages,
  findCertainTheme,
  hasIssue,
  namesTheme,
} from '../topic';
import type {Turn} from '../Turn';
import {selectTrack} from './selectTrack';
import {updateTopicFields} from './updateTopicFields';

/** A theme's keyword in one of these remarks or questions is about the user, and not about the app. */
const TOPICAL_IDS = [
  'advice',
  'skepticism',
  'discouragement',
  'venting',
  'hurry',
  'comparison',
  'recommendation',
  'evidence',
  'helpsWith',
];
const MIN_SUMMARY_TURN_COUNT = 4;

/** To ask what abuse has been good for would be cruel. */
const UNTRACEABLE = compilePatterns(ANSWER_LEXICON.untraceable);

const GLAD_FEELING = compilePatterns(ANSWER_LEXICON.gladFeelings);
const EARLIER_TIME = compilePatterns(ANSWER_LEXICON.earlierTimes);

/** The stages that an answer tells of besides its own. */
function listExtraStages(answer: Answer): Stage[] {
  const {kind, stage, content, categoryId, sideStages, feelings} = answer;
  const isExample = kind === 'example' || sideStages.includes('example');
  const isTold: Partial<Record<Stage, boolean>> = {
    example: isExample || categoryId === 'constant',
    // A feeling in a general statement describes the issue, and is still worth asking about.
    feeling:
      (isExample || (stage === 'example' && kind === 'feeling')) &&
      (feelings !== null || sideStages.includes('feeling')),
    belief: stage === 'feeling' && sideStages.includes('belief'),
    origin:
      (stage !== 'example' && sideStages.includes('origin')) ||
      (stage === 'belief' && EARLIER_TIME.test(content)),
    protection:
      ['belief', 'origin'].includes(stage) && sideStages.includes('protection'),
    aspiration: stage === 'issue' && sideStages.includes('aspiration'),
  };
  return STAGES.filter(
    sideStage =>
      isTold[sideStage] && STAGES.indexOf(sideStage) > STAGES.indexOf(stage),
  );
}

function recordThemes(topic: Topic, answer: Answer): void {
  const {stage, categoryId, themeScores} = answer;
  const weightStage = stage === 'issue' && hasIssue(topic) ? 'example' : stage;
  const situation =
    stage === 'issue' ? SITUATIONS[categoryId ?? ''] : undefined;
  const situationScore = themeScores.find(({themeId}) =>
    situation?.themeIds.includes(themeId),
  );
  addThemeEvidence(topic, weightStage, themeScores);
  if (situationScore !== undefined) {
    addThemeEvidence(topic, weightStage, [{...situationScore, probability: 1}]);
  }
}

/** A user who answers with a later stage has moved on, and one who ends a long account with a wish is done. */
function listPassedStages(topic: Topic, answeredStage: Stage): Stage[] {
  const isDone =
    answeredStage === 'aspiration' && topic.turnCount >= MIN_SUMMARY_TURN_COUNT;
  // More about the issue, when asked for an example, is all the example that the user has.
  const passedCount = Math.max(
    STAGES.indexOf(answeredStage),
    STAGES.indexOf('feeling'),
  );
  return STAGES.slice(0, passedCount).filter(
    stage => isDone || topic.askedStages.includes(stage),
  );
}

/** Notes everything that the answer tells, so that none of it is asked for again. */
export function recordAnswer({state}: Turn, answer: Answer): void {
  const {topic} = state;
  const toldStages = [answer.stage, ...listExtraStages(answer)];
  if (!topic.isConcluded || !hasIssue(topic)) {
    recordThemes(topic, answer);
  }
  topic.track = selectTrack(topic, answer);
  toldStages.forEach(stage => updateTopicFields(topic, answer, stage));
  closeStages(
    topic,
    'issue',
    ...toldStages,
    ...listPassedStages(topic, answer.stage),
  );
  if (topic.track === 'celebration' && GLAD_FEELING.test(answer.content)) {
    closeStages(topic, 'feeling');
  }
  if (answer.categoryId === 'abuse' || UNTRACEABLE.test(answer.content)) {
    closeStages(topic, 'origin', 'protection');
  }
  state.missCount = 0;
  state.discussedModality = null;
}

/** A remark or a question can name the issue in passing: "does tapping help with insomnia". */
export function recordMentionedTheme({state, message}: Turn): void {
  const {topic} = state;
  const {kind, questionId, themeScores} = message;
  const isNamed =
    (message.mentionsIssue && findCertainTheme(themeScores) !== null) ||
    (TOPICAL_IDS.includes(questionId ?? kind) && namesTheme(themeScores));
  if (!hasIssue(topic) && isNamed) {
    addThemeEvidence(topic, 'issue', themeScores);
    closeStages(topic, 'issue');
  }
}
