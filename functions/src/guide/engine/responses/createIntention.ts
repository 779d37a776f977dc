import {GENERAL_THEME, GUIDE_THEMES, LABELS} from '@sotto/content/guide';
import {intentionSchema} from '@sotto/domain/sessions';

import {fillTemplate} from '../phrasing';
import type {Topic} from '../state';
import {findNameableTheme, selectSessionTheme} from '../topic';

/** The theme's own goal and titles could contradict an aspiration that the user told. */
export function mayAssumeGoal(topic: Topic): boolean {
  return (
    findNameableTheme(topic) !== null &&
    !topic.closedStages.includes('aspiration')
  );
}

export function getDefaults(topic: Topic): {goal: string; modality: string} {
  return topic.track === 'celebration'
    ? LABELS.celebration
    : GUIDE_THEMES[selectSessionTheme(topic)];
}

/** The user's own words, and an authored goal only when there are none. */
export function createIntention(topic: Topic): string {
  const {issue, goal, goalQuote} = topic;
  const goalSentence =
    goalQuote === null
      ? goal && fillTemplate(LABELS.goalIntention, {goal})
      : fillTemplate(LABELS.quotedIntention, {quote: goalQuote});
  const authoredSentence = fillTemplate(LABELS.goalIntention, {
    goal: mayAssumeGoal(topic) ? getDefaults(topic).goal : GENERAL_THEME.goal,
  });
  const ownSentences = [
    [issue, goalSentence].filter(Boolean).join(' '),
    goalSentence,
  ];
  return (
    ownSentences.find(text => intentionSchema.safeParse(text).success) ??
    authoredSentence
  );
}
