import {
  GUIDE_THEMES,
  PHRASES,
  STAGE_WORDING,
  TRACK_WORDING,
} from '@sotto/content/guide';

import {type Pool, preferPool} from '../phrasing';
import {type Stage, STAGES, type Topic} from '../state';
import {findNameableTheme, findSituation, hasIssue} from '../topic';
import type {Turn} from '../Turn';

/** The reply to this message of a topic is an offer, however many stages remain. */
const OFFER_TURN_NUMBER = 8;
const MAX_ASK_COUNT = 2;

export function countQuestions(topic: Topic, stage: Stage): number {
  return topic.askedStages.filter(askedStage => askedStage === stage).length;
}

export function recordQuestion(topic: Topic, stage: Stage): void {
  if (countQuestions(topic, stage) < MAX_ASK_COUNT) {
    topic.askedStages.push(stage);
  }
}

function hasBelief({belief, beliefSummary, hasSelfJudgment}: Topic): boolean {
  return belief !== null || beliefSummary !== null || hasSelfJudgment;
}

/** An event has no origin to trace unless a belief came with it, and only what has a history can have protected. */
function hasPremise(topic: Topic, stage: Stage): boolean {
  const premises: Partial<Record<Stage, boolean>> = {
    belief: topic.track !== 'celebration',
    origin: topic.track === 'pattern' || hasBelief(topic),
    protection: topic.origin !== null || topic.hasRecalledOrigin,
  };
  return premises[stage] ?? true;
}

/** To ask twice for an origin or its purpose invites an invented one. */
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

/** The next stage to ask about, if any is left. */
export function findOpenStage(topic: Topic): Stage | undefined {
  if (!hasIssue(topic)) {
    return 'issue';
  }
  return STAGES.find(
    stage =>
      !topic.closedStages.includes(stage) &&
      hasPremise(topic, stage) &&
      countQuestions(topic, stage) < getMaxAskCount(topic, stage) &&
      hasTurnLeft(topic, stage),
  );
}

function listExampleQuestions(topic: Topic): Pool {
  const situation = findSituation(topic);
  const themeId = findNameableTheme(topic);
  if (situation !== undefined || topic.track !== 'pattern') {
    return situation?.exampleQuestions ?? [];
  }
  if (topic.goal !== null && topic.issue === null) {
    return PHRASES.obstacleQuestion;
  }
  return themeId === null ? [] : GUIDE_THEMES[themeId].exampleQuestions;
}

/** A question that builds on an earlier answer, when there is one to build on. */
function findLinkedPool(topic: Topic, stage: Stage): Pool | undefined {
  if (stage === 'issue' && topic.turnCount > 1) {
    return PHRASES.laterIssueQuestion;
  }
  if (stage === 'feeling' && topic.feeling !== null) {
    return PHRASES.knownFeelingQuestion;
  }
  if (stage === 'feeling' && countQuestions(topic, stage) > 0) {
    return PHRASES.strainQuestion;
  }
  if (stage === 'feeling' && topic.occasion !== null) {
    return PHRASES.occasionFeelingQuestion;
  }
  if (stage === 'belief' && topic.feeling !== null) {
    return PHRASES.feelingBeliefQuestion;
  }
  return stage === 'origin' && hasBelief(topic)
    ? PHRASES.beliefOriginQuestion
    : undefined;
}

export function getQuestionPool(turn: Turn, stage: Stage): Pool {
  const {topic} = turn.state;
  const pool =
    TRACK_WORDING[topic.track]?.questions[stage] ??
    findLinkedPool(topic, stage) ??
    STAGE_WORDING[stage].questions;
  const isFirstExampleQuestion =
    stage === 'example' && countQuestions(topic, stage) === 0;
  return isFirstExampleQuestion && topic.track !== 'celebration'
    ? preferPool(turn, listExampleQuestions(topic), pool)
    : pool;
}
