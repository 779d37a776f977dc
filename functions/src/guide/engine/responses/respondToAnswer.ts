import {ANSWER_LEXICON, PHRASES, REPLY_LEXICON} from '@sotto/content/guide';

import {compilePatterns, splitWords} from '../../../text/words';
import {addPhrase, isPoolUnused} from '../phrasing';
import {type Answer, hasPersonalCue} from '../reading/readAnswer';
import {findSubject} from '../reading/reflections';
import {isTracing, type Stage} from '../state';
import {
  findCertainTheme,
  hasIssue,
  listTopicThemes,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {acknowledgeAnswer} from './acknowledgeAnswer';
import {advanceDialogue, askQuestion, followStory} from './advanceDialogue';
import {giveAdvice} from './giveAdvice';
import {proposeSession} from './proposals';
import {recordAnswer} from './recordAnswer';
import {acknowledgeRemark} from './respondToRemark';
import {describeSubject, offerSession} from './respondToRequest';
import {isEvident, selectAnsweredStage} from './selectAnsweredStage';
import {acknowledgeNews, isNegative, selectTrack} from './tracks';

const MIN_NEW_ISSUE_PROBABILITY = 0.5;
const MAX_VAGUE_WORD_COUNT = 3;
const MAX_SHARED_THEME_PROBABILITY = 0.75;
const MIN_LISTED_ISSUE_COUNT = 3;

const SUBJECT_CORRECTION = compilePatterns(ANSWER_LEXICON.subjectCorrection);

function isNewTopic({state, message}: Turn, answer: Answer): boolean {
  const {topic, prompt} = state;
  const themeId = findCertainTheme(answer.themeScores);
  const isOtherTheme =
    themeId !== null && !listTopicThemes(topic).includes(themeId);
  const isIssue = answer.labelProbabilities.issue >= MIN_NEW_ISSUE_PROBABILITY;
  if (
    message.kinds.includes('newTopic') ||
    (message.kinds.includes('correction') &&
      SUBJECT_CORRECTION.test(message.cleanedText) &&
      themeId !== null &&
      themeId !== listTopicThemes(topic)[0])
  ) {
    return true;
  }
  return prompt === 'priority'
    ? themeId !== null
    : isIssue && isOtherTheme && !isTracing(prompt) && prompt !== 'listening';
}

function listsSeveralIssues({
  themeScores,
  cuedStages,
  content,
}: Answer): boolean {
  const themeCount = themeScores.filter(
    ({keywordScore}) => keywordScore >= 1,
  ).length;
  return (
    cuedStages.length === 0 &&
    themeScores[0].probability < MAX_SHARED_THEME_PROBABILITY &&
    Math.min(themeCount, content.split(/[.,] | and /).length) >=
      MIN_LISTED_ISSUE_COUNT
  );
}

/** "Not great" gives the questions nothing to be about. */
function isVagueOpening(turn: Turn, answer: Answer): boolean {
  const isBrief = splitWords(answer.content).length <= MAX_VAGUE_WORD_COUNT;
  return (
    turn.state.prompt === 'issue' &&
    isBrief &&
    !hasPersonalCue(answer) &&
    selectTrack(turn, answer) === 'pattern' &&
    isPoolUnused(turn, PHRASES.elaborationQuestion)
  );
}

function askForPriority(turn: Turn): void {
  addPhrase(turn, PHRASES.severalIssues);
  addPhrase(turn, PHRASES.priorityQuestion);
  turn.state.prompt = 'priority';
}

/** Records the answer. `isNews` is true when it first tells of a death or a success. */
export function absorbAnswer(
  turn: Turn,
  answer: Answer,
): {stage: Stage; isNews: boolean} {
  const {topic} = turn.state;
  if (topic.track === 'celebration' && isNegative(turn, answer)) {
    topic.track = 'pattern';
  }
  const stage = selectAnsweredStage(turn.state, answer);
  const track =
    stage === 'issue' || stage === 'example'
      ? selectTrack(turn, answer)
      : topic.track;
  const isNews =
    track !== topic.track && ['grief', 'celebration'].includes(track);
  turn.state.missCount = 0;
  turn.state.discussedModality = null;
  recordAnswer(topic, answer, stage);
  topic.track = track;
  if (isNews) {
    // The date of a death or of good news is not the example that these tracks ask for.
    topic.closedStages = ['issue'];
    acknowledgeNews(turn, answer);
  }
  return {stage, isNews};
}

/** `isAcknowledged` is true when the reply already responds to the message, by answering its question. */
export function respondToAnswer(
  turn: Turn,
  answer: Answer,
  isAcknowledged: boolean,
): void {
  const {state, message} = turn;
  const {prompt} = state;
  const [kind] = message.kinds;
  // "Thanks for putting me right" before a self-judgment would read as agreement with it.
  if (
    kind in REPLY_LEXICON.remarks &&
    !answer.isSelfJudgment &&
    (kind !== 'newTopic' || hasIssue(state.topic))
  ) {
    acknowledgeRemark(turn, kind);
  }
  if (hasIssue(state.topic) && isNewTopic(turn, answer)) {
    resetTopic(state);
  }
  if (isVagueOpening(turn, answer)) {
    return askQuestion(turn, 'issue', PHRASES.elaborationQuestion);
  }
  const {topic} = state;
  const previousGoal = topic.goal;
  const isOpening = !hasIssue(topic) || prompt === 'priority';
  const {stage, isNews} = absorbAnswer(turn, answer);
  if (prompt === 'sessionTopic') {
    topic.issue ??=
      topic.goal === null ? describeSubject(findSubject(answer.clauses)) : null;
    return offerSession(turn);
  }
  if (
    prompt === 'issue' &&
    topic.track === 'pattern' &&
    listsSeveralIssues(answer)
  ) {
    return askForPriority(turn);
  }
  // A message that does not answer the question is usually more of the story.
  const isStory =
    !isOpening && (stage === 'issue' || !isEvident(answer, stage));
  if (!isAcknowledged && !isNews) {
    acknowledgeAnswer(turn, answer, isStory ? 'example' : stage);
  }
  if (
    topic.isConcluded &&
    state.proposal !== null &&
    topic.goal !== previousGoal
  ) {
    proposeSession(turn, PHRASES.rewordedOffer);
  } else if (kind === 'advice') {
    giveAdvice(turn);
  } else if (isStory || stage === 'example') {
    followStory(turn);
  } else {
    advanceDialogue(turn);
  }
}
