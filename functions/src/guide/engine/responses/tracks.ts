import {ANSWER_LEXICON, PHRASES} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase} from '../phrasing';
import {type Answer, DOWNTURN} from '../reading/readAnswer';
import type {Topic} from '../state';
import {hasIssue} from '../topic';
import type {Turn} from '../Turn';

const MIN_GOOD_NEWS_PROBABILITY = {withCue: 0.1, withoutCue: 0.5};

const DEATH = compilePatterns(ANSWER_LEXICON.death);
const LOST_PERSON = new RegExp(ANSWER_LEXICON.lostPerson);
const SUCCESS = compilePatterns(ANSWER_LEXICON.success);
const SETBACK = compilePatterns(ANSWER_LEXICON.setback);
const UPCOMING = compilePatterns(ANSWER_LEXICON.upcoming);

export function isNegative({message}: Turn, answer: Answer): boolean {
  return (
    answer.feelings !== null ||
    answer.isSelfJudgment ||
    DOWNTURN.test(message.cleanedText)
  );
}

function isGoodNews(turn: Turn, answer: Answer): boolean {
  const minProbability =
    MIN_GOOD_NEWS_PROBABILITY[
      SUCCESS.test(answer.content) ? 'withCue' : 'withoutCue'
    ];
  return (
    answer.labelProbabilities.goodNews >= minProbability &&
    !isNegative(turn, answer)
  );
}

/** A setback or good news sets the track only as the issue itself. Later it is part of the story. */
export function selectTrack(turn: Turn, answer: Answer): Topic['track'] {
  const {topic} = turn.state;
  const {content, themeScores, cuedStages} = answer;
  const isOpening = !hasIssue(topic);
  const isAboutLoss =
    themeScores[0].themeId === 'grief' ||
    (isOpening && LOST_PERSON.test(content));
  if (DEATH.test(content) && isAboutLoss) {
    return 'grief';
  }
  if (isOpening && SETBACK.test(content) && !cuedStages.includes('origin')) {
    return 'setback';
  }
  if (isOpening && isGoodNews(turn, answer)) {
    return 'celebration';
  }
  const isUpcoming = UPCOMING.test(content) && !cuedStages.includes('example');
  return topic.track === 'pattern' && isUpcoming ? 'upcoming' : topic.track;
}

/** Responds to news of a death or a success. */
export function acknowledgeNews(turn: Turn, {content}: Answer): void {
  const person = LOST_PERSON.exec(content)?.slice(1).find(Boolean);
  if (turn.state.topic.track === 'celebration') {
    addPhrase(turn, PHRASES.congratulation);
  } else {
    addPhrase(turn, person ? PHRASES.namedCondolence : PHRASES.condolence, {
      person: person ?? '',
    });
  }
}
