// Sections A to J of an HTS English full-context label:
//   A, B, C  previous, current and next syllable
//   D, E, F  previous, current and next word
//   G, H, I  previous, current and next phrase
//   J        utterance
// Each field is identified by its pair of delimiters, so the delimiters are fixed by the voices.
import {CONTENT_WORD_CLASS} from './utterance';
import type {PhraseNode, SyllableNode, Utterance, WordNode} from './utterance';

interface Neighborhood {
  countBefore: number;
  countAfter: number;
  /** [to the previous match, to the next match]; 0 where there is none. */
  distances: number[];
}

function measureNeighborhood<Item>(
  items: Item[],
  item: Item,
  isMatch: (other: Item) => boolean,
): Neighborhood {
  const index = items.indexOf(item);
  const before = items.slice(0, index).reverse();
  const after = items.slice(index + 1);
  return {
    countBefore: before.filter(isMatch).length,
    countAfter: after.filter(isMatch).length,
    distances: [before.findIndex(isMatch) + 1, after.findIndex(isMatch) + 1],
  };
}

function getNeighbors<Item>(items: Item[], item: Item): (Item | undefined)[] {
  const index = items.indexOf(item);
  return [items[index - 1], items[index + 1]];
}

/** One-based positions from the start and from the end. */
export function formatPosition(
  index: number,
  length: number,
  delimiter: string,
): string {
  return `${index + 1}${delimiter}${length - index}`;
}

function formatItemPosition<Item>(
  items: Item[],
  item: Item,
  delimiter: string,
): string {
  return formatPosition(items.indexOf(item), items.length, delimiter);
}

function formatSyllable(
  syllable: SyllableNode | undefined,
  delimiter: string,
): string {
  return [syllable?.isStressed, syllable?.isAccented, syllable?.phones.length]
    .map(value => Number(value ?? 0))
    .join(delimiter);
}

function formatWord(word: WordNode | undefined, delimiter: string): string {
  return [word?.wordClass ?? 0, word?.syllables.length ?? 0].join(delimiter);
}

function formatPhrase(
  phrase: PhraseNode | undefined,
  delimiter: string,
): string {
  return [phrase?.syllables.length ?? 0, phrase?.words.length ?? 0].join(
    delimiter,
  );
}

function formatUtterance({syllables, words, phrases}: Utterance): string {
  return `/J:${syllables.length}+${words.length}-${phrases.length}`;
}

export function formatSyllableContext(
  utterance: Utterance,
  phrase: PhraseNode,
  word: WordNode,
  syllable: SyllableNode,
): string {
  const [previous, next] = getNeighbors(utterance.syllables, syllable);
  const stresses = measureNeighborhood(
    phrase.syllables,
    syllable,
    other => other.isStressed,
  );
  const accents = measureNeighborhood(
    phrase.syllables,
    syllable,
    other => other.isAccented,
  );
  return [
    `/A:${formatSyllable(previous, '_')}`,
    `/B:${formatSyllable(syllable, '-')}`,
    `@${formatItemPosition(word.syllables, syllable, '-')}`,
    `&${formatItemPosition(phrase.syllables, syllable, '-')}`,
    `#${stresses.countBefore + 1}-${stresses.countAfter + 1}`,
    `$${accents.countBefore + 1}-${accents.countAfter + 1}`,
    `!${stresses.distances.join('-')}`,
    `;${accents.distances.join('-')}`,
    `|${syllable.vowel}`,
    `/C:${formatSyllable(next, '+')}`,
  ].join('');
}

export function formatWordContext(
  utterance: Utterance,
  phrase: PhraseNode,
  word: WordNode,
): string {
  const [previous, next] = getNeighbors(utterance.words, word);
  const contentWords = measureNeighborhood(
    phrase.words,
    word,
    other => other.wordClass === CONTENT_WORD_CLASS,
  );
  return [
    `/D:${formatWord(previous, '_')}`,
    `/E:${formatWord(word, '+')}`,
    `@${formatItemPosition(phrase.words, word, '+')}`,
    `&${contentWords.countBefore + 1}+${contentWords.countAfter}`,
    `#${contentWords.distances.join('+')}`,
    `/F:${formatWord(next, '_')}`,
  ].join('');
}

export function formatPhraseContext(
  utterance: Utterance,
  phrase: PhraseNode,
): string {
  const [previous, next] = getNeighbors(utterance.phrases, phrase);
  return [
    `/G:${formatPhrase(previous, '_')}`,
    `/H:${formatPhrase(phrase, '=')}`,
    `^${formatItemPosition(utterance.phrases, phrase, '=')}`,
    // These voices classify a phone with any other end tone as silence.
    '|NONE',
    `/I:${formatPhrase(next, '=')}`,
    formatUtterance(utterance),
  ].join('');
}

/** The context of the pause before `utterance.phrases[nextPhraseIndex]`. */
export function formatPauseContext(
  utterance: Utterance,
  nextPhraseIndex: number,
): string {
  const previous: PhraseNode | undefined =
    utterance.phrases[nextPhraseIndex - 1];
  const next = utterance.phrases.at(nextPhraseIndex);
  return [
    `/A:${formatSyllable(previous?.syllables.at(-1), '_')}`,
    '/B:x-x-x@x-x&x-x#x-x$x-x!x-x;x-x|x',
    `/C:${formatSyllable(next?.syllables[0], '+')}`,
    `/D:${formatWord(previous?.words.at(-1), '_')}`,
    '/E:x+x@x+x&x+x#x+x',
    `/F:${formatWord(next?.words[0], '_')}`,
    `/G:${formatPhrase(previous, '_')}`,
    '/H:x=x^x=x|0',
    `/I:${formatPhrase(next, '=')}`,
    formatUtterance(utterance),
  ].join('');
}
