import {type Situation, SITUATIONS} from '@sotto/content/guide';
import {calculateSum} from '@sotto/domain/pacing';
import {THEME_IDS, type ThemeId} from '@sotto/domain/themes';

import type {ThemeScore} from '../../text/classifyThemes';
import {type DialogueState, type Stage, type Topic, topicSchema} from './state';

/** An origin is often about another part of life than the issue, so it says nothing of the theme. */
const STAGE_THEME_WEIGHTS: Record<Stage, number> = {
  issue: 2,
  example: 0.8,
  feeling: 0.2,
  belief: 0.3,
  origin: 0,
  protection: 0,
  aspiration: 0.6,
};
const MIN_COUNTED_PROBABILITY = 0.05;
const MIN_CERTAIN_PROBABILITY = {withKeyword: 0.5, withoutKeyword: 0.7};
const MIN_CERTAIN_WEIGHT = 0.9;
const MIN_CERTAIN_SHARE = 0.38;
const MIN_RELATED_WEIGHT_SHARE = 0.3;
const GENERAL_THEME_IDS: ThemeId[] = ['stress', 'anxiety', 'self_worth'];

const DEICTIC_PRONOUN = /\b(?:it|this|that|him|her|them)\b/;

/** A title or a mantra is read without the conversation that such a pronoun refers to. */
export function hasDeicticPronoun(goal: string): boolean {
  return DEICTIC_PRONOUN.test(goal);
}

export function findCertainTheme([best]: ThemeScore[]): ThemeId | null {
  const minProbability =
    MIN_CERTAIN_PROBABILITY[
      best.keywordScore >= 1 ? 'withKeyword' : 'withoutKeyword'
    ];
  return best.probability >= minProbability ? best.themeId : null;
}

/** True when a theme is both certain and backed by one of its keywords. */
export function namesTheme(scores: ThemeScore[]): boolean {
  return scores[0].keywordScore >= 1 && findCertainTheme(scores) !== null;
}

export function addThemeEvidence(
  {themeWeights}: Topic,
  stage: Stage,
  scores: Pick<ThemeScore, 'themeId' | 'probability'>[],
): void {
  for (const {themeId, probability} of scores) {
    if (probability >= MIN_COUNTED_PROBABILITY) {
      themeWeights[themeId] =
        (themeWeights[themeId] ?? 0) + probability * STAGE_THEME_WEIGHTS[stage];
    }
  }
}

/** The main theme and any that come close to it, best first. */
export function listTopicThemes({themeWeights, track}: Topic): ThemeId[] {
  if (track === 'grief') {
    return ['grief'];
  }
  // Talk of a good mood resembles talk of a low one.
  if (track === 'celebration') {
    return ['self_worth'];
  }
  const getWeight = (themeId: ThemeId): number => themeWeights[themeId] ?? 0;
  const minWeight =
    Math.max(...THEME_IDS.map(getWeight)) * MIN_RELATED_WEIGHT_SHARE;
  return THEME_IDS.filter(themeId => getWeight(themeId) > minWeight).sort(
    (first, second) => getWeight(second) - getWeight(first),
  );
}

/** The main theme, when there is enough evidence to name it to the user. */
export function findNameableTheme(
  topic: Topic,
  minShare = MIN_CERTAIN_SHARE,
): ThemeId | null {
  const [themeId] = listTopicThemes(topic);
  const weight = topic.themeWeights[themeId] ?? 0;
  const totalWeight = calculateSum(Object.values(topic.themeWeights));
  return ['grief', 'celebration'].includes(topic.track) ||
    weight >= Math.max(MIN_CERTAIN_WEIGHT, totalWeight * minShare)
    ? themeId
    : null;
}

/** A doubtful theme gives way to the closest of those whose passages suit anyone. */
export function selectSessionTheme(topic: Topic): ThemeId {
  const getWeight = (themeId: ThemeId): number =>
    topic.themeWeights[themeId] ?? 0;
  return (
    findNameableTheme(topic) ??
    GENERAL_THEME_IDS.reduce((best, themeId) =>
      getWeight(themeId) > getWeight(best) ? themeId : best,
    )
  );
}

export function findSituation({situationId}: Topic): Situation | undefined {
  return situationId === null ? undefined : SITUATIONS[situationId];
}

export function closeStages(topic: Topic, ...stages: Stage[]): void {
  topic.closedStages = [...new Set([...topic.closedStages, ...stages])];
}

export function hasIssue(topic: Topic): boolean {
  return topic.closedStages.includes('issue');
}

/** Drops what the guide inferred about the subject, and keeps what the user said. */
export function clearInferredSubject(topic: Topic): void {
  topic.themeWeights = {};
  topic.situationId = null;
  topic.issueSummary = null;
}

export function resetTopic(state: DialogueState, turnCount = 1): void {
  state.topic = topicSchema.parse({turnCount});
  state.prompt = 'issue';
  state.missCount = 0;
  // A sleep ending would be wrong for the next subject.
  delete state.sessionChoices.style;
}
