import {ANSWER_LEXICON, SITUATIONS} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {findLostPerson} from '../reading/findLostPerson';
import type {Answer} from '../reading/UserMessage';
import {type Topic, topicSchema} from '../state';
import {hasIssue} from '../topic';

const DEATH = compilePatterns(ANSWER_LEXICON.death);
const SETBACK = compilePatterns(ANSWER_LEXICON.setbacks);
const UPCOMING = compilePatterns(ANSWER_LEXICON.upcoming);

function hasNegativeContent({kind, feelings, isSelfJudgment}: Answer): boolean {
  return (
    feelings !== null || isSelfJudgment || ['issue', 'belief'].includes(kind)
  );
}

/** To congratulate someone on bad news is hurtful, so any sign of it rules good news out. */
export function isGoodNews(answer: Answer): boolean {
  return (
    answer.kind === 'goodNews' &&
    !hasNegativeContent(answer) &&
    !SETBACK.test(answer.content) &&
    !DEATH.test(answer.content)
  );
}

function selectOpeningTrack(answer: Answer): Topic['track'] {
  const {kind, categoryId, content, themeScores} = answer;
  if (isGoodNews(answer)) {
    return 'celebration';
  }
  if (
    DEATH.test(content) &&
    (themeScores[0].themeId === 'grief' || findLostPerson(content) !== null)
  ) {
    return 'grief';
  }
  if (UPCOMING.test(content) && kind !== 'example') {
    return 'upcoming';
  }
  return topicSchema.shape.track.parse(SITUATIONS[categoryId ?? '']?.track);
}

/** The issue sets the track. Afterwards it changes only when good news turns out to hold a worry. */
export function selectTrack(topic: Topic, answer: Answer): Topic['track'] {
  if (topic.track === 'celebration' && hasIssue(topic)) {
    return hasNegativeContent(answer) ? 'upcoming' : topic.track;
  }
  if (
    !hasIssue(topic) &&
    answer.categoryId === 'positive' &&
    answer.feelings === null
  ) {
    return 'celebration';
  }
  return answer.stage === 'issue' &&
    topic.track === 'pattern' &&
    topic.situationId === null
    ? selectOpeningTrack(answer)
    : topic.track;
}
