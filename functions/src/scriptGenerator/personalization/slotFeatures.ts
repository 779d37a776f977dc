import type {ThemeId} from '@sotto/domain/themes';

import type {ThemeScore} from '../../text/classifyThemes';
import {listContentStems} from '../../text/contentStems';
import type {Slot} from '../../text/extractSlots';
import type {TextFeatures} from '../../text/linearClassifier';
import {isAim} from '../../text/slots/slotTypes';
import {sumThemeWeights} from '../../text/sumThemeWeights';
import {scoreKeywords} from '../../text/themeKeywords';
import {getStem, splitWords} from '../../text/words';

const TERM_VALUE = 0.2;
const FLAG_NAMES = [
  'isCause',
  'isUnlisted',
  'isInferred',
  'isParaphrase',
] as const;

interface SlotContext {
  cleanedText: string;
  themeId: ThemeId;
  themeScores: ThemeScore[];
  /** Every slot of the text. */
  slots: Slot[];
}

/** The words around the phrase's last stem that the text has, which tell its sense. */
function listNeighborTerms(phraseStems: string[], words: string[]): string[] {
  const stems = words.map(getStem);
  const foundStems = phraseStems.filter(stem => stems.includes(stem));
  if (foundStems.length === 0) {
    return ['absent'];
  }
  const start = stems.indexOf(foundStems[0]);
  const end = stems.indexOf(foundStems[foundStems.length - 1]);
  return [
    `before2=${words[start - 2] ?? '^'}`,
    `before=${words[start - 1] ?? '^'}`,
    `after=${words[end + 1] ?? '$'}`,
    `position=${Math.round((3 * start) / words.length)}`,
  ];
}

/** How much of the text, and of the evidence for its theme, the phrase holds. */
function listProminenceTerms(
  {phrase}: Slot,
  {cleanedText, themeId, themeScores}: SlotContext,
): string[] {
  const phraseStems = listContentStems(phrase.toLowerCase());
  const textStems = listContentStems(cleanedText);
  const phraseWeight = sumThemeWeights(phrase, themeId);
  const textWeight = sumThemeWeights(cleanedText, themeId);
  const themeProbability =
    themeScores.find(score => score.themeId === themeId)?.probability ?? 0;
  const otherStemCount = textStems.filter(
    stem => !phraseStems.includes(stem),
  ).length;
  return [
    `otherStems=${Math.round(1.5 * Math.log2(otherStemCount + 1))}`,
    `weight=${Math.round(Math.log2(phraseWeight + 1))}`,
    `weightShare=${Math.round(3 * Math.min(1, phraseWeight / (textWeight + 1)))}`,
    `keyword=${Math.ceil(scoreKeywords(phrase.toLowerCase(), themeId) * 2)}`,
    `themeProbability=${Math.round(-Math.log2(1.01 - themeProbability))}`,
  ];
}

export function createSlotFeatures(
  slot: Slot,
  context: SlotContext,
): TextFeatures {
  const {type, phrase} = slot;
  const {cleanedText, themeId, slots} = context;
  const phraseWords = splitWords(phrase.toLowerCase());
  const flags = FLAG_NAMES.filter(name => slot[name]).join();
  const otherSlots = slots.filter(other => other !== slot);
  const generalTerms = [
    '',
    `theme=${themeId}`,
    `first=${phraseWords[0]}`,
    `last=${phraseWords.at(-1)}`,
    `hasOtherAim=${otherSlots.some(isAim)}`,
    `otherSlots=${otherSlots.length}`,
    ...otherSlots.map(other => `other=${other.type}`),
    ...listProminenceTerms(slot, context),
    ...listNeighborTerms(
      listContentStems(phrase.toLowerCase()),
      splitWords(cleanedText),
    ),
  ];
  const terms = [
    `${type}:${phrase}`,
    `${themeId}:${phraseWords.at(-1)}`,
    `${type}:${flags}`,
    ...generalTerms.flatMap(term => [
      term,
      `${type}:${term}`,
      `${flags}:${term}`,
    ]),
  ];
  return {embedding: [], stems: [...new Set(terms)], stemValue: TERM_VALUE};
}
