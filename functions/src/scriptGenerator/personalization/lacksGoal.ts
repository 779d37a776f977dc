import type {ThemeId} from '@sotto/domain/themes';

import {hasRiskCue} from '../../safety/riskCues';
import type {Slot} from '../../text/extractSlots';
import {isAffirmable, isAim} from '../../text/slots/slotTypes';
import {selectSlots} from './selectSlots';

/** The screen may flag the lines of a phrase with a risk cue, and the composer then drops it. */
function isDependable(slot: Slot): boolean {
  return (
    isAffirmable(slot) &&
    !slot.isParaphrase &&
    !hasRiskCue(`to ${slot.phrase.toLowerCase()}`)
  );
}

/** True when `text` states no aim, or has no words that every modality is sure to use. */
export async function lacksGoal(
  text: string,
  themeId: ThemeId,
): Promise<boolean> {
  const slots = await selectSlots([text], themeId);
  return !slots.some(isAim) || !slots.some(isDependable);
}
