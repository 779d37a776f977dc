import {
  GUIDE_THEMES,
  LABELS,
  PHRASES,
  STAGE_WORDING,
  TRACK_WORDING,
} from '@sotto/content/guide';

import {
  addPhrase,
  isPoolUnused,
  type Pool,
  preferPool,
  startParagraph,
} from '../phrasing';
import {isStage, type Stage, STAGES, type Topic} from '../state';
import {
  closeStages,
  findNameableTheme,
  findRememberedOrigin,
  hasIssue,
} from '../topic';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {summarizeTopic} from './summarizeTopic';

/** The reply to this message of a topic is an offer, however many stages remain. */
const OFFER_TURN_NUMBER = 8;
const MAX_ASK_COUNT = 2;
const MAX_STORY_QUESTION_COUNT = 2;

export function countQuestions(topic: Topic, stage: Stage): number {
  return topic.askedStages.filter(askedStage => askedStage === stage).length;
}

/** An origin is the origin of a feeling or a belief, and protection is the purpose of a belief with a history. */
function hasPremise(topic: Topic, stage: Stage): boolean {
  const hasBelief = topic.belief !== null || topic.hasSelfJudgment;
  const isOriginUnanswered =
    topic.origin === null && countQuestions(topic, 'origin') > 0;
  const premises: Partial<Record<Stage, boolean>> = {
    origin: hasBelief || topic.feeling !== null,
    protection: hasBelief && !isOriginUnanswered,
  };
  return premises[stage] ?? true;
}

function getMaxAskCount(topic: Topic, stage: Stage): number {
  const isKnownFeeling = stage === 'feeling' && topic.feeling !== null;
  return isKnownFeeling || ['origin', 'protection'].includes(stage)
    ? 1
    : MAX_ASK_COUNT;
}

/** The last question before the offer is kept for the aspiration. */
function hasTurnLeft({turnCount}: Topic, stage: Stage): boolean {
  return turnCount <= OFFER_TURN_NUMBER - (stage === 'aspiration' ? 1 : 2);
}

function isStageOpen(topic: Topic, stage: Stage): boolean {
  const isOnTrack =
    topic.track === 'pattern' || stage in TRACK_WORDING[topic.track].questions;
  return (
    isOnTrack &&
    !topic.closedStages.includes(stage) &&
    hasPremise(topic, stage) &&
    countQuestions(topic, stage) < getMaxAskCount(topic, stage) &&
    hasTurnLeft(topic, stage)
  );
}

function getQuestionPool(turn: Turn, stage: Stage): Pool {
  const {topic} = turn.state;
  const {questions} = STAGE_WORDING[stage];
  const themeId = findNameableTheme(topic);
  if (topic.track !== 'pattern') {
    return TRACK_WORDING[topic.track].questions[stage] ?? questions;
  }
  if (stage === 'example' && topic.goal !== null && topic.issue === null) {
    return PHRASES.obstacleQuestion;
  }
  if (stage === 'example' && themeId !== null) {
    return preferPool(turn, GUIDE_THEMES[themeId].exampleQuestions, questions);
  }
  return stage === 'feeling' && topic.feeling !== null
    ? PHRASES.knownFeelingQuestion
    : questions;
}

export function askQuestion(
  turn: Turn,
  stage: Stage,
  pool = getQuestionPool(turn, stage),
): void {
  const {topic} = turn.state;
  addPhrase(turn, pool, {feeling: topic.feeling ?? ''});
  if (countQuestions(topic, stage) < MAX_ASK_COUNT) {
    topic.askedStages.push(stage);
  }
  turn.state.prompt = stage;
  turn.attachments.suggestions =
    topic.track === 'pattern'
      ? STAGE_WORDING[stage].suggestions
      : LABELS.trackSuggestions;
}

function recallOrigin(turn: Turn): boolean {
  const origin = findRememberedOrigin(turn);
  if (origin === undefined) {
    return false;
  }
  startParagraph(turn);
  addPhrase(
    turn,
    origin.quote === null ? PHRASES.unquotedOriginRecall : PHRASES.originRecall,
    {quote: origin.quote ?? ''},
  );
  closeStages(turn.state.topic, 'origin');
  return true;
}

export function concludeTopic(turn: Turn): void {
  startParagraph(turn);
  summarizeTopic(turn);
  startParagraph(turn);
  proposeSession(turn, PHRASES.offer);
}

function keepListening(turn: Turn): void {
  const {state, message} = turn;
  const mentionsProposal =
    state.proposal !== null &&
    (message.answer === null ||
      isPoolUnused(turn, PHRASES.openProposalReminder));
  addPhrase(
    turn,
    mentionsProposal ? PHRASES.openProposalReminder : PHRASES.openQuestion,
  );
  const idlePrompt = state.prompt === 'listening' ? 'listening' : 'open';
  setPrompt(turn, mentionsProposal ? 'offer' : idlePrompt);
}

/** Ends the reply with the next open question, or with the summary and the offer when none is left. */
export function advanceDialogue(turn: Turn): void {
  const {topic} = turn.state;
  const stage = hasIssue(topic)
    ? STAGES.find(candidate => isStageOpen(topic, candidate))
    : 'issue';
  if (topic.isConcluded) {
    keepListening(turn);
  } else if (stage === undefined) {
    concludeTopic(turn);
  } else if (stage === 'origin' && recallOrigin(turn)) {
    advanceDialogue(turn);
  } else {
    askQuestion(turn, stage);
  }
}

/** Stays with a user who is still telling what happened, while turns remain before the offer. */
export function followStory(turn: Turn): void {
  const {topic, prompt} = turn.state;
  const canFollow =
    ['feeling', 'belief'].includes(prompt) &&
    !['grief', 'celebration'].includes(topic.track) &&
    topic.storyQuestionCount < MAX_STORY_QUESTION_COUNT &&
    hasTurnLeft(topic, 'example');
  if (canFollow) {
    topic.storyQuestionCount += 1;
    addPhrase(turn, PHRASES.storyQuestion);
    setPrompt(turn, 'story');
  } else {
    advanceDialogue(turn);
  }
}

/** Asks the pending question in other words. It does not count as a second attempt. */
export function repeatQuestion(turn: Turn): void {
  const {topic, prompt} = turn.state;
  topic.askedStages = topic.askedStages.filter(stage => stage !== prompt);
  if (isStage(prompt) && !topic.closedStages.includes(prompt)) {
    askQuestion(turn, prompt);
  } else {
    advanceDialogue(turn);
  }
}
