import type {ThemeId} from '@sotto/domain/themes';

import {extractSlots} from '../../text/extractSlots';
import {isAffirmable, isAim} from '../../text/slots/slotTypes';
import {selectSlots} from './selectSlots';

/** True when `text` states no aim, or has no words that every modality can use. */
export async function lacksGoal(
  text: string,
  usedThemes: readonly ThemeId[],
): Promise<boolean> {
  const slots = selectSlots(
    await extractSlots(text, usedThemes[0]),
    ...usedThemes,
  );
  return (
    !slots.some(isAim) ||
    !slots.some(slot => isAffirmable(slot) && !slot.isParaphrase)
  );
}
