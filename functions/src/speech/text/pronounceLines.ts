import {predictPronunciations} from './letterToSound';
import {lookUpWord, spellWord} from './lexicon';
import {normalizeText} from './normalizeText';
import {isVowel, listWords, type Sentence, type Word} from './sentence';
import {splitSentences} from './splitSentences';

type Predictions = Map<string, string[]>;

const INITIALISM = /^[A-Z]{2,5}('?s)?$|^[^aeiouyAEIOUY]+$|\./;

function needsPrediction(token: string): boolean {
  return !INITIALISM.test(token) && !lookUpWord(token.toLowerCase());
}

function pronounceToken(token: string, predictions: Predictions): string[] {
  const text = token.toLowerCase();
  const phones = needsPrediction(token)
    ? predictions.get(text)
    : lookUpWord(text);
  return phones?.length ? phones : spellWord(token);
}

function pronouncePhrase(tokens: string[], predictions: Predictions): Word[] {
  const texts = tokens.map(token => token.toLowerCase());
  const pronunciations = tokens.map(token =>
    pronounceToken(token, predictions),
  );
  return texts.map((text, index) => {
    const nextPhone = pronunciations.at(index + 1)?.[0];
    if (text === 'a' && nextPhone === undefined) {
      return {text, phones: spellWord(text)};
    }
    if (text === 'the' && nextPhone !== undefined && isVowel(nextPhone)) {
      return {text, phones: ['DH', 'IY0']};
    }
    return {text, phones: pronunciations[index]};
  });
}

/** Every word gets at least one phone. A heteronym gets its first dictionary entry, whatever its use. */
export function pronounceLines(lines: string[]): Sentence[][] {
  const tokenizedLines = lines.map(line => splitSentences(normalizeText(line)));
  const unknownTokens = tokenizedLines
    .flatMap(listWords)
    .filter(needsPrediction);
  const predictions = predictPronunciations(
    unknownTokens.map(token => token.toLowerCase()),
  );

  return tokenizedLines.map(sentences =>
    sentences.map(({phrases, isQuestion}) => ({
      isQuestion,
      phrases: phrases.map(({words, pauseSec}) => ({
        words: pronouncePhrase(words, predictions),
        pauseSec,
      })),
    })),
  );
}
