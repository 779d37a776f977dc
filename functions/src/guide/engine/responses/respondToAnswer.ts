import {ANSWER_LEXICON, PHRASES} from '@sotto/content/guide';

import {isPositiveText} from '../../../text/isPositiveText';
import {compilePatterns, splitWords} from '../../../text/words';
import {addPhrase, isPoolUnused} from '../phrasing';
import {WISH} from '../reading/findGoal';
import type {Answer} from '../reading/UserMessage';
import {findSubject} from '../reading/reflections';
import {isStage} from '../state';
import {
  addThemeEvidence,
  findCertainTheme,
  clearInferredSubject,
  hasIssue,
  listTopicThemes,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {acknowledgeAnswer} from './acknowledgeAnswer';
import {advanceDialogue, askQuestion} from './advanceDialogue';
import {easeOff} from './easeOff';
import {giveAdvice} from './giveAdvice';
import {offerSession} from './offerSession';
import {proposeSession} from './proposals';
import {recordAnswer} from './recordAnswer';
import {reflectFacts} from './reflectWords';
import {answerQuestion} from './respondToQuestion';
import {acknowledgeRemark} from './respondToRemark';
import {describeSubject} from './respondToRequest';
import {isGoodNews} from './selectTrack';

const MAX_VAGUE_WORD_COUNT = 10;
const INTRODUCTION = compilePatterns(ANSWER_LEXICON.introductions);

function isNewTopic({state, message}: Turn, answer: Answer): boolean {
  const {topic, prompt} = state;
  const themeId = findCertainTheme(answer.themeScores);
  const isOtherIssue =
    answer.stage === 'issue' &&
    themeId !== null &&
    !listTopicThemes(topic).includes(themeId);
  const isBetweenTopics = !isStage(prompt) && prompt !== 'listening';
  return (
    message.kind === 'newTopic' ||
    (prompt === 'priority' && answer.stage === 'issue') ||
    (isOtherIssue && (message.kind === 'correction' || isBetweenTopics))
  );
}

function isIntroduction(content: string): boolean {
  return INTRODUCTION.test(content) && isPositiveText(content);
}

/** "Not great" and "I am a nurse" give the questions nothing to be about. */
function isVague(answer: Answer): boolean {
  const {kind, categoryId, content, themeScores, feelings} = answer;
  const isUnrecognized =
    categoryId === null &&
    feelings === null &&
    !answer.isSelfJudgment &&
    !WISH.test(content) &&
    (splitWords(content).length <= MAX_VAGUE_WORD_COUNT ||
      isIntroduction(content)) &&
    (kind === 'detail' || findCertainTheme(themeScores) === null);
  if (kind === 'goodNews') {
    return !isGoodNews(answer) && categoryId === null;
  }
  return kind !== 'aspiration' && (categoryId === 'vague' || isUnrecognized);
}

function needsElaboration(turn: Turn, answer: Answer): boolean {
  return (
    !hasIssue(turn.state.topic) &&
    turn.state.prompt !== 'sessionTopic' &&
    isVague(answer) &&
    isPoolUnused(turn, PHRASES.elaborationQuestion)
  );
}

function askForPriority(turn: Turn): void {
  addPhrase(turn, PHRASES.severalIssues);
  addPhrase(turn, PHRASES.priorityQuestion);
  turn.state.prompt = 'priority';
}

function continueAfterAnswer(
  turn: Turn,
  answer: Answer,
  hasNewGoal: boolean,
): void {
  const {questionId} = turn.message;
  if (questionId === 'advice') {
    return giveAdvice(turn);
  }
  if (questionId !== null) {
    answerQuestion(turn, questionId);
  }
  const {topic, proposal} = turn.state;
  if (hasNewGoal && topic.isConcluded) {
    proposeSession(turn, proposal ? PHRASES.rewordedOffer : PHRASES.offer);
  } else if (
    answer.categoryId === 'none' &&
    answer.stage !== 'protection' &&
    !topic.askedStages.includes('protection')
  ) {
    easeOff(turn);
  } else {
    advanceDialogue(turn);
  }
}

export function respondToAnswer(turn: Turn, answer: Answer): void {
  const {state} = turn;
  const {prompt} = state;
  // "Thanks for putting me right" before a self-judgment would read as agreement with it.
  if (state.replyHashes.length > 0 && !answer.isSelfJudgment) {
    acknowledgeRemark(turn);
  }
  if (hasIssue(state.topic)) {
    if (isNewTopic(turn, answer)) {
      resetTopic(state, prompt === 'priority' ? state.topic.turnCount : 1);
    } else if (turn.message.kind === 'correction' && answer.stage === 'issue') {
      clearInferredSubject(state.topic);
    }
  }
  if (needsElaboration(turn, answer)) {
    addThemeEvidence(state.topic, 'example', answer.themeScores);
    reflectFacts(turn, answer, false);
    return askQuestion(turn, 'issue', PHRASES.elaborationQuestion);
  }
  const {topic} = state;
  const previousGoal = topic.goal;
  recordAnswer(turn, answer);
  if (prompt === 'sessionTopic') {
    topic.issue ??=
      topic.goal === null
        ? describeSubject(findSubject(answer.sentences))
        : null;
    return offerSession(turn);
  }
  if (prompt === 'issue' && answer.categoryId === 'several') {
    return askForPriority(turn);
  }
  acknowledgeAnswer(turn, answer);
  continueAfterAnswer(turn, answer, topic.goal !== previousGoal);
}
