import {GUIDE_THEMES, PHRASES} from '@sotto/content/guide';

import {addPhrase, type Pool} from '../phrasing';
import {formatInSecondPerson} from '../reading/clauses';
import type {Topic} from '../state';
import {findNameableTheme} from '../topic';
import type {Turn} from '../Turn';

/** Wording with a {note} placeholder, and the note, which is missing when the user gave none. */
type SummaryPoint = [Pool, string | null | undefined];

function listIssuePoints(topic: Topic): SummaryPoint[] {
  const themeId = findNameableTheme(topic);
  return [
    topic.issueMirror === null
      ? [PHRASES.summarySubject, themeId && GUIDE_THEMES[themeId].subject]
      : [PHRASES.summaryIssue, topic.issueMirror],
    [
      PHRASES.summaryFeeling,
      topic.issueMirror?.includes(topic.feeling ?? '') ? null : topic.feeling,
    ],
    topic.belief === null && topic.hasSelfJudgment
      ? [PHRASES.summaryHarshBelief, '']
      : [PHRASES.summaryBelief, topic.belief],
    [PHRASES.summaryOrigin, topic.origin?.period],
  ];
}

export function summarizeTopic(turn: Turn): void {
  const {topic} = turn.state;
  const {track} = topic;
  const hasFixedSummary = track === 'grief' || track === 'celebration';
  const points: SummaryPoint[] = hasFixedSummary
    ? [[PHRASES[`${track}Summary`], '']]
    : listIssuePoints(topic);
  points.push([
    PHRASES.summaryGoal,
    topic.goal && formatInSecondPerson(topic.goal),
  ]);
  const knownPoints = points.flatMap(([pool, note]) =>
    typeof note === 'string' ? {pool, note} : [],
  );
  if (!hasFixedSummary && knownPoints.length > 0) {
    addPhrase(turn, PHRASES.summaryOpening);
  }
  knownPoints.forEach(({pool, note}) => addPhrase(turn, pool, {note}));
}
