import {createRandom} from '@sotto/domain/random';
import type {ThemeId} from '@sotto/domain/themes';

import {screenLines} from '../../safety/screenLines';
import {extractSlots} from '../../text/extractSlots';
import {isAim} from '../../text/slots/slotTypes';
import {createSlotAffirmations} from './fillFrames';
import {selectSlots} from './selectSlots';

/** Enough lines to reveal a phrase that the composer would drop because the screen flags it. */
const SAMPLE_SIZE = 4;

/** True when `text` states no aim, or has no words that every modality can use. */
export async function lacksGoal(
  text: string,
  usedThemes: readonly ThemeId[],
): Promise<boolean> {
  const slots = selectSlots(
    await extractSlots(text, usedThemes[0]),
    ...usedThemes,
  );
  const affirmations = createSlotAffirmations(slots, createRandom(text))
    .filter(({userPhrases}) => userPhrases !== undefined)
    .slice(0, SAMPLE_SIZE)
    .map(({line}) => line);
  return (
    !slots.some(isAim) ||
    affirmations.length === 0 ||
    (await screenLines(affirmations)).verdict !== 'allow'
  );
}
