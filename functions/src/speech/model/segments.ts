import type {Sentence} from '../text/sentence';
import {
  formatPauseContext,
  formatPhraseContext,
  formatPosition,
  formatSyllableContext,
  formatWordContext,
} from './labelContext';
import {createUtterance} from './utterance';
import type {PhraseNode, Utterance, WordNode} from './utterance';

/** A phone or a pause. */
export interface Segment {
  phone: string;
  /** The HTS full-context label. */
  label: string;
  /** Overrides the voice's duration model. Always set on pauses. */
  durationSec?: number;
  /** Set on the pause that ends a sentence. */
  sentenceEnd?: 'statement' | 'question';
}

type PartialSegment = Omit<Segment, 'label'> & {context: string};

export const PAUSE_PHONE = 'pau';
/** Room for the first phone's attack and the last phone's release. */
const EDGE_PAUSE_SEC = 0.08;

function createPause(
  utterance: Utterance,
  nextPhraseIndex: number,
  durationSec: number,
): PartialSegment {
  const context = `x_x${formatPauseContext(utterance, nextPhraseIndex)}/K:x_x`;
  return {phone: PAUSE_PHONE, context, durationSec};
}

function createWordSegments(
  utterance: Utterance,
  phrase: PhraseNode,
  word: WordNode,
): PartialSegment[] {
  const wordContext =
    formatWordContext(utterance, phrase, word) +
    formatPhraseContext(utterance, phrase);
  return word.syllables
    .flatMap(syllable => {
      const syllableContext = formatSyllableContext(
        utterance,
        phrase,
        word,
        syllable,
      );
      return syllable.phones.map((phone, index, {length}) => ({
        phone,
        context:
          formatPosition(index, length, '_') + syllableContext + wordContext,
      }));
    })
    .map(({phone, context}, index, {length}) => ({
      phone,
      context: `${context}/K:${formatPosition(index, length, '_')}`,
    }));
}

function createSentenceSegments(sentence: Sentence): Segment[] {
  const utterance = createUtterance(sentence);
  const segments = [
    createPause(utterance, 0, EDGE_PAUSE_SEC),
    ...utterance.phrases.flatMap((phrase, phraseIndex) => [
      ...phrase.words.flatMap(word =>
        createWordSegments(utterance, phrase, word),
      ),
      createPause(utterance, phraseIndex + 1, phrase.pauseSec),
    ]),
  ];
  segments[segments.length - 1].sentenceEnd = sentence.isQuestion
    ? 'question'
    : 'statement';

  return segments.map(({context, ...segment}, index) => {
    const getPhone = (offset: number): string =>
      segments[index + offset]?.phone ?? 'x';
    const quinphone = `${getPhone(-2)}^${getPhone(-1)}-${getPhone(0)}+${getPhone(1)}=${getPhone(2)}`;
    return {...segment, label: `${quinphone}@${context}`};
  });
}

/** The segments of one line. Each sentence is its own utterance, so each gets a full intonation contour. */
export function createSegments(sentences: Sentence[]): Segment[] {
  return sentences
    .flatMap(createSentenceSegments)
    .map((segment, index, {length}) =>
      index === length - 1
        ? {...segment, durationSec: EDGE_PAUSE_SEC}
        : segment,
    );
}
