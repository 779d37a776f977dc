import {FRAMES} from '@sotto/content/frames';
import type {SlotType} from '@sotto/content/frames';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../../text/extractSlots';
import {isAffirmable, isAim} from '../../text/slots/slotTypes';
import {scoreKeywords} from '../../text/themeKeywords';

const MAX_SLOT_COUNT = 4;
const MAX_OTHER_SLOT_COUNT = 2;
/** Outside the theme's vocabulary, these are usually mentioned in passing. */
const INCIDENTAL_TYPES: SlotType[] = [
  'activity',
  'quality',
  'topic',
  'feeling',
  'mood',
];
const TYPE_ORDER = Object.keys(FRAMES);

/** In these themes a person whom the user mentions may be dead or out of reach. */
const ABSENCE_THEMES: ThemeId[] = ['grief', 'heartbreak', 'past', 'loneliness'];

function adaptToTheme(slot: Slot, themeId: ThemeId): Slot {
  if (!ABSENCE_THEMES.includes(themeId)) {
    return slot;
  }
  if (slot.type === 'person' || slot.type === 'child') {
    return {...slot, type: 'absentPerson'};
  }
  return slot.type === 'area' ? {...slot, type: 'topic'} : slot;
}

/** True for "my exam" beside "my final exam", and for a second copy of a phrase. */
function isRedundant(
  slot: Slot,
  index: number,
  slots: readonly Slot[],
): boolean {
  return slots.some((other, otherIndex) =>
    other.phrase === slot.phrase
      ? otherIndex < index
      : other.phrase.includes(slot.phrase) &&
        (other.type === slot.type || !(isAim(other) || isAim(slot))),
  );
}

function listStatedSlots(slots: readonly Slot[], themeId: ThemeId): Slot[] {
  return slots
    .filter(({isInferred}) => !isInferred)
    .filter(
      (slot, index, statedSlots) => !isRedundant(slot, index, statedSlots),
    )
    .map(slot => adaptToTheme(slot, themeId))
    .sort(
      (first, second) =>
        TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type),
    );
}

/** Orders `slots` by relevance: aims, then the themes' own vocabulary, then other mentions. */
export function selectSlots(
  slots: readonly Slot[],
  ...themeIds: ThemeId[]
): Slot[] {
  const statedSlots = listStatedSlots(slots, themeIds[0]);
  const isCentral = (slot: Slot): boolean =>
    isAim(slot) ||
    themeIds.some(
      themeId => scoreKeywords(slot.phrase.toLowerCase(), themeId) > 0,
    );
  const otherSlots = statedSlots.filter(slot => !isCentral(slot));
  const selectedSlots = [
    ...statedSlots.filter(isCentral),
    ...otherSlots
      .filter(({type}) => !INCIDENTAL_TYPES.includes(type))
      .slice(0, MAX_OTHER_SLOT_COUNT),
  ].slice(0, MAX_SLOT_COUNT);
  if (selectedSlots.some(isAffirmable)) {
    return selectedSlots;
  }
  // A subliminal needs one slot that it can affirm.
  selectedSlots.push(
    ...otherSlots.filter(isAffirmable).slice(0, 1),
    ...slots.filter(({isInferred}) => isInferred).slice(0, 1),
  );
  return selectedSlots.length > 0 ? selectedSlots : otherSlots.slice(0, 1);
}
