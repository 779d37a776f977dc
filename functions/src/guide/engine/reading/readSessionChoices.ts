import {REQUEST_LEXICON} from '@sotto/content/guide';
import type {Proposal} from '@sotto/domain/guide';
import type {Modality} from '@sotto/domain/scripts';
import {STOCK_VOICE_IDS, type StockVoiceId} from '@sotto/domain/voices';

import {compilePatterns} from '../../../text/words';
import type {SessionChoices} from '../state';
import {createKeyMatcher} from './patterns';

const LENGTH_STEP_MIN = 5;
const UNANCHORED_LENGTHS_MIN = {short: 5, long: 25};
const MINUTES_PER_HOUR = 60;
/** Above any session's length. The stored state can hold only a safe integer. */
const MAX_STATED_LENGTH_MIN = 24 * MINUTES_PER_HOUR;

const NUMBERS: Partial<Record<string, number>> = REQUEST_LEXICON.numbers;
const NUMBER = `(\\d+(?:\\.\\d+)?|${Object.keys(NUMBERS).join('|')})`;
const DURATION = new RegExp(
  `(?<!\\b(?:${REQUEST_LEXICON.otherDurations.join('|')}) )\\b${NUMBER}[ -]?(m|min|minutes?|hr|hours?)\\b`,
);
const BARE_NUMBER = new RegExp(
  `(?:^|\\b(?:it|to|do|about|maybe|actually|with|like|say|try|said|just|only|okay|no|fine) )(?!an?\\b|one|half)${NUMBER}(?=$|[.,]| (?:please|instead|then|and|is|with|max|tops)\\b)`,
);
const SHORTER = compilePatterns(REQUEST_LEXICON.shorter);
const LONGER = compilePatterns(REQUEST_LEXICON.longer);
const UPPER_BOUND = compilePatterns(REQUEST_LEXICON.upperBound);
const DOUBLING = compilePatterns(REQUEST_LEXICON.doubling);
const BRIEF = compilePatterns(REQUEST_LEXICON.brief);
const OTHER_KIND = compilePatterns(REQUEST_LEXICON.otherKind);
const OTHER_VOICE = compilePatterns(REQUEST_LEXICON.otherVoice);
const NO_MUSIC = compilePatterns(REQUEST_LEXICON.noMusic);
const REJECTED_WORD = new RegExp(
  `\\b(?:${REQUEST_LEXICON.rejection.join('|')}) \\S+|\\S+ (?:${REQUEST_LEXICON.trailingRejection.join('|')})\\b`,
  'g',
);

const REJECTED_MENTION = new RegExp(REQUEST_LEXICON.rejectedMention, 'g');

export const listModalities = createKeyMatcher(REQUEST_LEXICON.modalities);
const listImpliedModalities = createKeyMatcher(
  REQUEST_LEXICON.impliedModalities,
);
const listStyles = createKeyMatcher(REQUEST_LEXICON.styles);
const listVoices = createKeyMatcher(REQUEST_LEXICON.voices);
const listMusic = createKeyMatcher(REQUEST_LEXICON.music);

/** Removes "not hypnosis" from "tapping, not hypnosis". */
export function removeRejectedWords(text: string): string {
  return text.replace(REJECTED_WORD, '');
}

/** Removes "nothing about water" from "a sleep one, nothing about water". */
export function removeRejectedMentions(text: string): string {
  return text.replace(REJECTED_MENTION, '');
}

export function listRejectedModalities(text: string): Modality[] {
  const acceptedModalities = listModalities(removeRejectedWords(text));
  return listModalities(text).filter(
    modality => !acceptedModalities.includes(modality),
  );
}

function findModality(
  text: string,
  proposal: Proposal | null,
): Modality | undefined {
  const modality =
    listModalities(removeRejectedWords(text)).at(0) ??
    listImpliedModalities(text).at(0);
  if (modality !== undefined || proposal === null) {
    return modality;
  }
  const rejectedModalities = listRejectedModalities(text);
  if (rejectedModalities.includes(proposal.modality) || OTHER_KIND.test(text)) {
    return proposal.modality === 'meditation' ? 'hypnosis' : 'meditation';
  }
  // "No tapping" confirms a proposal of another modality.
  return rejectedModalities.length > 0 ? proposal.modality : undefined;
}

/** Null for no music. To reject a track removes it, or confirms the other one that the proposal has. */
function findMusicId(
  text: string,
  proposal: Proposal | null,
): string | null | undefined {
  const [musicId] = listMusic(
    removeRejectedWords(removeRejectedMentions(text)),
  );
  const mentionedIds: (string | null)[] = listMusic(text);
  if (musicId !== undefined || NO_MUSIC.test(text)) {
    return musicId ?? null;
  }
  if (proposal === null || mentionedIds.length === 0) {
    return undefined;
  }
  return mentionedIds.includes(proposal.musicId) ? null : proposal.musicId;
}

function findStatedLengthMin(text: string): number | undefined {
  const match = DURATION.exec(text) ?? BARE_NUMBER.exec(text);
  if (match === null) {
    return undefined;
  }
  const [, amount, unit = 'min'] = match;
  const lengthMin =
    (NUMBERS[amount] ?? Number(amount)) *
    (unit.startsWith('h') ? MINUTES_PER_HOUR : 1);
  return Math.min(MAX_STATED_LENGTH_MIN, Math.round(lengthMin));
}

/** For "short" or "longer" when no proposal gives a length to compare with. */
function findUnanchoredLengthMin(
  text: string,
  direction: number,
): number | undefined {
  if (BRIEF.test(text) || direction < 0) {
    return UNANCHORED_LENGTHS_MIN.short;
  }
  return direction > 0 ? UNANCHORED_LENGTHS_MIN.long : undefined;
}

/** "5 minutes longer" is a difference, while "shorter, 5 minutes" is a length. */
function findLengthMin(
  text: string,
  proposal: Proposal | null,
): number | undefined {
  const statedMin = findStatedLengthMin(text);
  if (statedMin !== undefined && UPPER_BOUND.test(text)) {
    return statedMin - 1;
  }
  if (proposal !== null && DOUBLING.test(text)) {
    return proposal.lengthMin * 2;
  }
  const direction = Number(LONGER.test(text)) - Number(SHORTER.test(text));
  if (proposal === null || direction === 0) {
    return statedMin ?? findUnanchoredLengthMin(text, direction);
  }
  if (statedMin === undefined || statedMin === proposal.lengthMin) {
    return proposal.lengthMin + direction * LENGTH_STEP_MIN;
  }
  return /min\w* (?:shorter|longer)/.test(text)
    ? proposal.lengthMin + direction * statedMin
    : statedMin;
}

function findVoice(
  text: string,
  proposal: Proposal | null,
): StockVoiceId | undefined {
  const [voiceId] = listVoices(removeRejectedWords(text));
  if (
    voiceId === undefined &&
    proposal !== null &&
    (OTHER_VOICE.test(text) || listVoices(text).length > 0)
  ) {
    return STOCK_VOICE_IDS[
      (STOCK_VOICE_IDS.indexOf(proposal.voiceId) + 1) % STOCK_VOICE_IDS.length
    ];
  }
  return voiceId;
}

/** The settings that `text` names. Words such as "shorter" are relative to the open `proposal`. */
export function readSessionChoices(
  text: string,
  proposal: Proposal | null,
): SessionChoices {
  const choices: SessionChoices = {
    modality: findModality(text, proposal),
    lengthMin: findLengthMin(text, proposal),
    voiceId: findVoice(text, proposal),
    style: listStyles(removeRejectedMentions(text)).at(0),
    musicId: findMusicId(text, proposal),
  };
  return Object.fromEntries(
    Object.entries(choices).filter(([, value]) => value !== undefined),
  );
}
