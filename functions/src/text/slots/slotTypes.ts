import {FRAMES} from '@sotto/content/frames';

import type {Slot} from '../extractSlots';
import {isPositiveText} from '../isPositiveText';

/** True for a slot that says what the user wants to do or to stop doing. */
export function isAim({type, isInferred}: Slot): boolean {
  return ['goal', 'challenge', 'habit'].includes(type) && !isInferred;
}

export function isAffirmable({type, phrase}: Slot): boolean {
  return FRAMES[type].affirmations.length > 0 && isPositiveText(phrase);
}
