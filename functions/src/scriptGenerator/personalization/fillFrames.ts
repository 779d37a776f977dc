import {FRAMES} from '@sotto/content/frames';
import type {SlotFrames} from '@sotto/content/frames';
import {shuffleItems} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';

import {listContentStems} from '../../text/contentStems';
import {convertToSecondPerson} from '../../text/convertPerson';
import type {Slot} from '../../text/extractSlots';
import {isAffirmable} from '../../text/slots/slotTypes';
import {capitalizeText} from '../../text/words';
import {interleaveLists} from '../lists';
import type {Block} from '../plans/plan';
import type {Sources} from '../plans/Sources';

export const MIN_PERSONALIZED_LINE_COUNT = 3;

const PLACEHOLDER = '{slot}';
const SENTENCE_INITIAL_PLACEHOLDER = /(?:^|[.?] )\{slot\}/;

export function fillFrame(frame: string, phrase: string): ScriptLine {
  if (!frame.includes(PLACEHOLDER)) {
    return {line: frame};
  }
  const userPhrase = SENTENCE_INITIAL_PLACEHOLDER.test(frame)
    ? capitalizeText(phrase)
    : phrase;
  return {
    line: frame.split(PLACEHOLDER).join(userPhrase),
    userPhrases: [userPhrase],
  };
}

/** Like fillFrame, but a paraphrase is not marked as the user's words. */
function fillSlot(frame: string, slot: Slot): ScriptLine {
  const filled = fillFrame(frame, slot.phrase);
  return slot.isParaphrase ? {line: filled.line} : filled;
}

/** True for a pairing such as "I am learning to" with "learn Spanish". */
function repeatsWord(frame: string, phrase: string): boolean {
  if (!frame.includes(PLACEHOLDER)) {
    return false;
  }
  const frameStems = listContentStems(frame.toLowerCase());
  return listContentStems(phrase.toLowerCase()).some(stem =>
    frameStems.includes(stem),
  );
}

/**
 * Fills the frames of `orderFrames` with each slot in turn. No frame is used twice, and a tentative
 * slot fills at most `maxTentativeCount`.
 */
export function fillBlocks(
  slots: readonly Slot[],
  orderFrames: (frames: SlotFrames) => Block[],
  maxTentativeCount: number,
): Block[] {
  const orderedFrames = new Map(
    slots.map(({type}) => [type, orderFrames(FRAMES[type])]),
  );
  return interleaveLists(
    ...slots.map(slot => {
      const peers = slots.filter(({type}) => type === slot.type);
      return (orderedFrames.get(slot.type) ?? [])
        .filter((_, index) => index % peers.length === peers.indexOf(slot))
        .filter(
          ({lines}) => !lines.some(({line}) => repeatsWord(line, slot.phrase)),
        )
        .slice(0, slot.isTentative ? maxTentativeCount : undefined)
        .map(frame => ({
          ...frame,
          lines: frame.lines.map(({line}) => fillSlot(line, slot)),
        }));
    }),
  );
}

/** Fills the one-line frames that `getFrames` picks, in random order. */
export function createSlotLines(
  slots: readonly Slot[],
  getFrames: (frames: SlotFrames) => string[],
  random: Random,
  maxTentativeCount: number,
): ScriptLine[] {
  return fillBlocks(
    slots,
    frames =>
      shuffleItems(getFrames(frames), random).map(line => ({lines: [{line}]})),
    maxTentativeCount,
  ).flatMap(({lines}) => lines);
}

export function createSlotAffirmations(
  slots: readonly Slot[],
  random: Random,
): ScriptLine[] {
  return createSlotLines(
    slots.filter(isAffirmable),
    ({affirmations}) => affirmations,
    random,
    MIN_PERSONALIZED_LINE_COUNT,
  );
}

export function createSlotPassages(
  slots: readonly Slot[],
  sources: Sources,
): Block[] {
  return fillBlocks(
    slots.map(slot => ({...slot, phrase: convertToSecondPerson(slot.phrase)})),
    ({passages}) => sources.orderPassages(passages),
    1,
  );
}
