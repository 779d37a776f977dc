import {LINKING_FRAMES} from '@sotto/content/frames';
import {pickItem} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';

import {screenText} from '../../safety/screenText';
import {classifyThemes} from '../../text/classifyThemes';
import {convertToSecondPerson} from '../../text/convertPerson';
import type {Slot} from '../../text/extractSlots';
import {isAffirmable} from '../../text/slots/slotTypes';
import type {Intention} from '../readIntention';
import type {ScriptRequest} from '../scriptRequest';
import {createAcknowledgement} from './createAcknowledgement';
import {createSlotAffirmations, fillFrame} from './fillFrames';
import {isRelatedText} from './isRelatedText';
import {selectOwnAffirmations} from './selectOwnAffirmations';
import {selectSlots} from './selectSlots';

/** Everything of the user's own that a script may contain. */
export interface Personalization {
  /** From the intention, most relevant first. Only those of a tapping script name a problem. */
  slots: Slot[];
  /** Second-person lines that open a guided script. */
  acknowledgement: ScriptLine[];
  /** First-person lines from the profile: the focus, then the user's own affirmations. */
  profileAffirmations: ScriptLine[];
}

export const NO_PERSONALIZATION: Personalization = {
  slots: [],
  acknowledgement: [],
  profileAffirmations: [],
};

/** The focus contributes one slot, if it is safe, related to the intention and not already in it. */
async function findFocusSlots(
  focus: string | undefined,
  intention: Intention,
  usedSlots: readonly Slot[],
): Promise<Slot[]> {
  if (
    !focus ||
    (await screenText(focus)).verdict !== 'allow' ||
    !(await isRelatedText(focus, intention))
  ) {
    return [];
  }
  const [themeId] = await classifyThemes(focus);
  return (await selectSlots([focus], themeId))
    .filter(slot => isAffirmable(slot) && !slot.isInferred)
    .slice(0, 1)
    .filter(slot => usedSlots.every(({phrase}) => phrase !== slot.phrase));
}

/** `intention` must have the verdict `allow`. */
export async function createPersonalization(
  request: ScriptRequest,
  intention: Intention,
  random: Random,
): Promise<Personalization> {
  const {texts, themes} = intention;
  const slots = await selectSlots(texts, themes[0]);
  const focusSlots = await findFocusSlots(request.focus, intention, slots);
  const focusLines = focusSlots
    .filter(({type}) => type === 'goal')
    .map(({phrase}) =>
      fillFrame(
        pickItem(LINKING_FRAMES.focus, random),
        convertToSecondPerson(phrase),
      ),
    );
  return {
    slots:
      request.format.modality === 'eft' ? slots : slots.filter(isAffirmable),
    acknowledgement: [
      ...(await createAcknowledgement(request.text, slots, themes[0], random)),
      ...focusLines,
    ],
    profileAffirmations: [
      ...createSlotAffirmations(focusSlots, random).slice(0, 1),
      ...(await selectOwnAffirmations(
        request.affirmations ?? [],
        intention,
        random,
      )),
    ],
  };
}
