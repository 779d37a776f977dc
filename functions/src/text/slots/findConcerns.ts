import {GRAMMAR} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {hasContext} from './contexts';
import {PROBLEMS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {readShortClause} from './shortClauses';
import {joinTokens} from './tokens';
import type {Clause} from './tokens';

/** What follows these is a dreaded outcome, even without a problem word: "ending up alone". */
const FEAR_MARKERS = new PhraseSet(GRAMMAR.fearMarkers);

function readTroublingActivity(clause: Clause, start: number): number | null {
  const end = readShortClause('activity', clause, start);
  const isTroubling =
    end !== null &&
    start > 0 &&
    !GRAMMAR.habitVerbs.includes(clause[start].word) &&
    FEAR_MARKERS.findStart(clause, start) === null &&
    hasContext('cause', clause, start, end);
  return isTroubling ? end : null;
}

/** Finds short clauses that name what is on the user's mind: "what he said", "working nights". */
export function findConcerns(clause: Clause): Slot[] {
  return [...clause.keys()].flatMap(start => {
    const end =
      readShortClause('question', clause, start) ??
      readTroublingActivity(clause, start);
    const phrase = clause.slice(start, end ?? start);
    return end === null ||
      PROBLEMS.occursIn(phrase) ||
      hasOtherSubject(clause, start)
      ? []
      : {type: 'topic', phrase: joinTokens(phrase), isCause: true};
  });
}
