import {FRAMES} from '@sotto/content/frames';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../../text/extractSlots';
import {scoreKeywords} from '../../text/themeKeywords';
import {isPositiveText} from './isPositiveText';

const MAX_SLOT_COUNT = 5;
/** A long text mentions things in passing. */
const MAX_OFF_THEME_SLOT_COUNT = 1;
const TYPE_ORDER = Object.keys(FRAMES);

/** In these themes a person whom the user mentions may be dead or out of reach. */
const ABSENCE_THEMES: ThemeId[] = ['grief', 'heartbreak', 'past', 'loneliness'];

/** True for a slot that says what the user wants to do or to stop doing. */
export function isAim({type}: Slot): boolean {
  return type === 'goal' || type === 'challenge' || type === 'habit';
}

export function isAffirmable({type, phrase}: Slot): boolean {
  return FRAMES[type].affirmations.length > 0 && isPositiveText(phrase);
}

function adaptToTheme(slot: Slot, themeId: ThemeId): Slot {
  if (!ABSENCE_THEMES.includes(themeId)) {
    return slot;
  }
  if (slot.type === 'person') {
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

/** Orders `slots` by relevance: aims, then the theme's own vocabulary, then by type. */
export function selectSlots(slots: readonly Slot[], themeId: ThemeId): Slot[] {
  const orderedSlots = slots
    .filter((slot, index) => !isRedundant(slot, index, slots))
    .map(slot => adaptToTheme(slot, themeId))
    .sort(
      (first, second) =>
        TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type),
    );
  const isOnTheme = ({phrase}: Slot): boolean =>
    scoreKeywords(phrase.toLowerCase(), themeId) > 0;
  const mentions = orderedSlots.filter(slot => !isAim(slot));
  const centralSlots = [
    ...orderedSlots.filter(isAim),
    ...mentions.filter(isOnTheme),
  ];
  const otherSlots = mentions
    .filter(slot => !isOnTheme(slot))
    .filter(slot => centralSlots.length === 0 || isAffirmable(slot))
    .slice(0, MAX_OFF_THEME_SLOT_COUNT);
  return [...centralSlots, ...otherSlots].slice(0, MAX_SLOT_COUNT);
}
