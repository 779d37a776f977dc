import {GUIDE_THEMES, PHRASES} from '@sotto/content/guide';

import {addPhrase, type Pool} from '../phrasing';
import {formatInSecondPerson} from '../reading/formatSentence';
import type {Topic} from '../state';
import {findNameableTheme} from '../topic';
import type {Turn} from '../Turn';

/** To say what the issue is about takes more evidence than to choose a session's theme. */
const MIN_SUBJECT_THEME_SHARE = 0.6;

/** Wording with a {note} placeholder, and the note, which is missing when the user gave none. */
type SummaryPoint = [Pool, string | null | undefined];

function getIssuePoint(topic: Topic): SummaryPoint {
  const themeId = findNameableTheme(topic, MIN_SUBJECT_THEME_SHARE);
  const subject =
    topic.issueSummary ?? (themeId && GUIDE_THEMES[themeId].subject);
  return topic.issueMirror === null || topic.track === 'grief'
    ? [PHRASES.summarySubject, subject]
    : [PHRASES.summaryIssue, topic.issueMirror];
}

function getBeliefPoint(topic: Topic): SummaryPoint {
  if (topic.belief !== null) {
    return [PHRASES.summaryBelief, topic.belief];
  }
  return topic.beliefSummary === null && topic.hasSelfJudgment
    ? [PHRASES.summaryHarshBelief, '']
    : [PHRASES.summaryUnquotedBelief, topic.beliefSummary];
}

function getGoalPoint({goal, goalQuote}: Topic): SummaryPoint {
  return goalQuote === null
    ? [PHRASES.summaryGoal, goal && formatInSecondPerson(goal)]
    : [PHRASES.summaryGoalQuote, goalQuote];
}

function listIssuePoints(topic: Topic): SummaryPoint[] {
  if (topic.track === 'celebration') {
    return [[PHRASES.celebrationSummary, '']];
  }
  return [
    getIssuePoint(topic),
    [
      PHRASES.summaryFeeling,
      topic.issueMirror?.includes(topic.feeling ?? '') ? null : topic.feeling,
    ],
    getBeliefPoint(topic),
    [PHRASES.summaryOrigin, topic.origin?.period],
    [PHRASES.summaryProtection, topic.protection],
  ];
}

/** Returns false when there is nothing to sum up. */
export function summarizeTopic(turn: Turn): boolean {
  const {topic} = turn.state;
  const points = [...listIssuePoints(topic), getGoalPoint(topic)];
  const knownPoints = points.flatMap(([pool, note]) =>
    typeof note === 'string' ? {pool, note} : [],
  );
  if (knownPoints.every(({pool}) => pool === PHRASES.summarySubject)) {
    // The subject alone is the guide's guess, and sums nothing up.
    return false;
  }
  addPhrase(turn, PHRASES.summaryOpening);
  knownPoints.forEach(({pool, note}) => addPhrase(turn, pool, {note}));
  return true;
}
