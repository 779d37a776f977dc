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

/** True for a pairing such as "I am learning to" with "learn Spanish". */
function repeatsWord(frame: string, phrase: string): boolean {
  const frameStems = listContentStems(frame.toLowerCase());
  return listContentStems(phrase).some(stem => frameStems.includes(stem));
}

/** Pairs slots with frames in the order of `orderFrames`, taking turns. No frame is used twice. */
export function pairFrames<Frame>(
  slots: readonly Slot[],
  orderFrames: (frames: SlotFrames) => Frame[],
): {frame: Frame; phrase: string}[] {
  const orderedFrames = new Map(
    slots.map(({type}) => [type, orderFrames(FRAMES[type])]),
  );
  return interleaveLists(
    ...slots.map(slot => {
      const peers = slots.filter(({type}) => type === slot.type);
      return (orderedFrames.get(slot.type) ?? [])
        .filter((_, index) => index % peers.length === peers.indexOf(slot))
        .map(frame => ({frame, phrase: slot.phrase}));
    }),
  );
}

export function createSlotAffirmations(
  slots: readonly Slot[],
  random: Random,
): ScriptLine[] {
  return pairFrames(slots.filter(isAffirmable), frames =>
    shuffleItems(frames.affirmations, random),
  )
    .filter(({frame, phrase}) => !repeatsWord(frame, phrase))
    .map(({frame, phrase}) => fillFrame(frame, phrase));
}

export function createSlotPassages(
  slots: readonly Slot[],
  sources: Sources,
): Block[] {
  return pairFrames(slots, ({passages}) => sources.orderPassages(passages)).map(
    ({frame, phrase}) => ({
      ...frame,
      lines: frame.lines.map(({line}) =>
        fillFrame(line, convertToSecondPerson(phrase)),
      ),
    }),
  );
}
