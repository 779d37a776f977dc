import {GRAMMAR, WORDS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {hasContext} from './contexts';
import {isInIdiom} from './mentions';
import {completePhrase} from './completePhrase';
import {readNounPhrase} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {getWord, joinTokens} from './tokens';
import type {Clause} from './tokens';

/** The words that introduce a verb phrase, and the verbs that it may have. */
interface PhraseForm {
  markers: PhraseSet;
  standaloneVerbs: PhraseSet;
  transitiveVerbs: PhraseSet;
}

function createForm({
  markers,
  standaloneVerbs,
  transitiveVerbs,
}: Record<keyof PhraseForm, string[]>): PhraseForm {
  return {
    markers: new PhraseSet(markers),
    standaloneVerbs: new PhraseSet(standaloneVerbs),
    transitiveVerbs: new PhraseSet(transitiveVerbs),
  };
}

const UNDERTAKING = createForm(GRAMMAR.undertakings);
const DECISION = createForm(GRAMMAR.decisions);
const OBLIGATION_MARKERS = new PhraseSet(GRAMMAR.obligationMarkers);
const GERUNDS = new Set(
  GRAMMAR.undertakings.transitiveVerbs.map(verb => verb.split(' ')[0]),
);
const INSULTS = new PhraseSet(WORDS.insults);
const QUESTION_WORDS = ['how', 'what', 'why', 'when', 'where'];

function readPhrase(
  {standaloneVerbs, transitiveVerbs}: PhraseForm,
  clause: Clause,
  start: number,
): Clause | null {
  const verbEnd = transitiveVerbs.findEnd(clause, start);
  const objectEnd = verbEnd === null ? null : readNounPhrase(clause, verbEnd);
  const hasObject =
    objectEnd !== null &&
    !GRAMMAR.genericNouns.includes(getWord(clause, objectEnd - 1));
  const coreEnd = hasObject
    ? objectEnd
    : standaloneVerbs.findEnd(clause, start);
  const end = coreEnd === null ? null : completePhrase(clause, start, coreEnd);
  if (end === null || hasOtherSubject(clause, start)) {
    return null;
  }
  const phrase = clause.slice(start, end);
  return INSULTS.occursIn(phrase) || isInIdiom(clause, start) ? null : phrase;
}

/** Rewrites "have to move" and "nervous to move" in the form "about moving". */
function rewriteInfinitives(clause: Clause): Clause {
  return clause.flatMap((token, index) => {
    const {word} = token;
    const gerund = [word, word.slice(0, -1), word + word.slice(-1)]
      .map(stem => `${stem}ing`)
      .find(form => GERUNDS.has(form));
    return gerund === undefined ||
      OBLIGATION_MARKERS.findStart(clause, index) === null
      ? [token]
      : ['about', gerund].map(form => ({...token, word: form, spelling: form}));
  });
}

/** Finds what the user is in the middle of, as gerund phrases: "selling my house". */
export function findUndertakings(originalClause: Clause): Slot[] {
  const clause = rewriteInfinitives(originalClause);
  return [...clause.keys()]
    .filter(
      index =>
        index === 0 || UNDERTAKING.markers.findStart(clause, index) !== null,
    )
    .flatMap(index => {
      const phrase = readPhrase(UNDERTAKING, clause, index);
      return phrase === null
        ? []
        : {
            type: 'topic',
            phrase: joinTokens(phrase),
            isCause: hasContext('cause', clause, index, index + phrase.length),
          };
    });
}

/** Finds what the user is deciding whether to do: "go back to school". */
export function findDecisions(clause: Clause): Slot[] {
  return [...clause.keys()].flatMap(index => {
    const markerStart = DECISION.markers.findStart(clause, index);
    // "How should I tell my boss" is already decided.
    const phrase =
      markerStart === null ||
      QUESTION_WORDS.includes(getWord(clause, markerStart - 1))
        ? null
        : readPhrase(DECISION, clause, index);
    return phrase === null
      ? []
      : {type: 'decision', phrase: joinTokens(phrase)};
  });
}
