import {FRAMES} from '@sotto/content/frames';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../../text/extractSlots';
import {scoreKeywords} from '../../text/themeKeywords';
import {isPositiveText} from './isPositiveText';

const MAX_SLOT_COUNT = 5;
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

/** Orders `slots` by relevance: aims, then the theme's own vocabulary, then by type. */
export function selectSlots(slots: readonly Slot[], themeId: ThemeId): Slot[] {
  const isOnTheme = ({phrase}: Slot): boolean =>
    scoreKeywords(phrase.toLowerCase(), themeId) > 0;
  const isRepeated = (slot: Slot): boolean =>
    slots.some(
      ({phrase}) => phrase !== slot.phrase && phrase.includes(slot.phrase),
    );
  return slots
    .filter(
      (slot, index) =>
        slots.findIndex(({phrase}) => phrase === slot.phrase) === index,
    )
    .map(slot => adaptToTheme(slot, themeId))
    .sort(
      (first, second) =>
        Number(isRepeated(first)) - Number(isRepeated(second)) ||
        Number(isAim(second)) - Number(isAim(first)) ||
        Number(isOnTheme(second)) - Number(isOnTheme(first)) ||
        TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type),
    )
    .slice(0, MAX_SLOT_COUNT);
}
