import {FRAMES} from '@sotto/content/frames';
import {pickItem} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {cleanText} from '../../text/cleanText';
import {convertToSecondPerson} from '../../text/convertPerson';
import type {Slot} from '../../text/extractSlots';
import {hasHarmfulGoal} from '../../text/hasHarmfulGoal';
import {mentionsMistreatment} from '../../text/mentionsMistreatment';
import {isAim} from '../../text/slots/slotTypes';
import {getStem, splitWords} from '../../text/words';
import {fillFrame} from './fillFrames';
import {reportKeyword, reportStatement} from './reportedSpeech';

/** What is happening, in the user's words, and then what they want. */
export async function createAcknowledgement(
  text: string,
  slots: readonly Slot[],
  themeId: ThemeId,
  random: Random,
): Promise<ScriptLine[]> {
  const cleanedText = await cleanText(text);
  // An account of mistreatment is distressing to hear, and often blames the user.
  const isQuotable =
    !mentionsMistreatment(cleanedText) &&
    !(await hasHarmfulGoal(cleanedText, 'rawText'));
  const quotableText = isQuotable ? cleanedText : '';
  const statement = await reportStatement(quotableText);
  const leadSlot = slots.find(({isInferred}) => !isInferred);
  if (leadSlot === undefined) {
    const line = statement ?? (await reportKeyword(quotableText, themeId));
    return line === null ? [] : [line];
  }

  const frame = pickItem(FRAMES[leadSlot.type].acknowledgements, random);
  const phrase = convertToSecondPerson(leadSlot.phrase);
  const slotLine = fillFrame(frame, phrase);
  if (!isAim(leadSlot)) {
    return [statement ?? slotLine];
  }
  const [verbStem] = splitWords(phrase).map(getStem);
  return statement === null || statement.line.includes(verbStem)
    ? [statement ?? slotLine]
    : [statement, slotLine];
}
