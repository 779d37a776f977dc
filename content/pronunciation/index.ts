import abbreviations from './abbreviations.json';
import decoyWords from './decoyWords.json';
import heteronyms from './heteronyms.json';
import overrides from './overrides.json';
import partOfSpeechContexts from './partOfSpeechContexts.json';
import symbols from './symbols.json';

/** Patterns in compromise's match syntax, where `_` stands for the heteronym. */
export interface HeteronymContexts {
  verbContexts?: string[];
  otherContexts?: string[];
}

/** `verb` and `other` are pronunciations in ARPAbet, as in the CMU dictionary. */
export interface Heteronym extends HeteronymContexts {
  verb: string;
  other: string;
  /** "verb" or "other", for when no context matches. Without it the tagger decides. */
  fallback?: string;
}

// Maps, because the keys that are looked up come from users' text ("constructor").
function createMap<Value>(record: Record<string, Value>): Map<string, Value> {
  return new Map(Object.entries(record));
}

export const PRONUNCIATION_OVERRIDES = createMap(overrides);
export const HETERONYMS = createMap<Heteronym>(heteronyms);
export const PART_OF_SPEECH_CONTEXTS: HeteronymContexts = partOfSpeechContexts;
export const TITLE_ABBREVIATIONS = createMap(abbreviations.titles);
export const WORD_ABBREVIATIONS = createMap(abbreviations.words);
/** Values are [singular, plural]. */
export const UNIT_NAMES = createMap(abbreviations.units);
export const SYMBOL_NAMES = createMap(symbols.words);
export const CURRENCY_NAMES = createMap(symbols.currencies);
export const MAGNITUDE_NAMES = createMap(symbols.magnitudes);
export const FRACTION_NAMES = createMap(symbols.fractions);
/** Common words that compete with the expected ones in speech recognition. */
export const DECOY_WORDS: string[] = decoyWords;
