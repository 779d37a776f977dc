import {FRAMES} from '@sotto/content/frames';

import type {Slot} from '../extractSlots';
import {isPositiveText} from '../isPositiveText';

/** True for a slot that says what the user wants to do, to stop doing or to decide. */
export function isAim({type, isInferred}: Slot): boolean {
  return (
    ['goal', 'challenge', 'habit', 'decision'].includes(type) && !isInferred
  );
}

/** False for a slot that names a problem, which only tapping and the acknowledgement may do. */
export function isAffirmable({type, phrase}: Slot): boolean {
  return FRAMES[type].affirmations.length > 0 && isPositiveText(phrase);
}
