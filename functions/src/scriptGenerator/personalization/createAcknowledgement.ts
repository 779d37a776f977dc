import {FRAMES} from '@sotto/content/frames';
import {pickItem} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {cleanText} from '../../text/cleanText';
import {listContentStems} from '../../text/contentStems';
import {convertToSecondPerson} from '../../text/convertPerson';
import type {Slot} from '../../text/extractSlots';
import {hasHarmfulGoal} from '../../text/hasHarmfulGoal';
import {isPositiveText} from '../../text/isPositiveText';
import {mentionsMistreatment} from '../../text/mentionsMistreatment';
import {isAim} from '../../text/slots/slotTypes';
import {scoreKeywords} from '../../text/themeKeywords';
import {fillFrame} from './fillFrames';
import {reportKeyword, reportStatements} from './reportedSpeech';

const WISH =
  /\byou (?:just |really )?(?:want|would like) to (?:be|become|accept|believe|trust|make)\b/;

function mentionsSlot({line}: ScriptLine, {phrase}: Slot): boolean {
  const lineStems = listContentStems(line.toLowerCase());
  return (
    line.includes(convertToSecondPerson(phrase)) ||
    listContentStems(phrase.toLowerCase()).some(stem =>
      lineStems.includes(stem),
    )
  );
}

/** The first statement about the most relevant slot, or else about the theme or a problem. */
function chooseStatement(
  statements: readonly ScriptLine[],
  slots: readonly Slot[],
  themeId: ThemeId,
): ScriptLine | undefined {
  return [
    ...slots.flatMap(slot =>
      statements.filter(statement => mentionsSlot(statement, slot)),
    ),
    ...statements.filter(
      ({line}) =>
        scoreKeywords(line.toLowerCase(), themeId) > 0 || !isPositiveText(line),
    ),
  ].at(0);
}

function acknowledgeSlot({type, phrase}: Slot, random: Random): ScriptLine {
  const frame = pickItem(FRAMES[type].acknowledgements, random);
  return fillFrame(frame, convertToSecondPerson(phrase));
}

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
  // A wish that no allowlist accepted may be harmful, and saying it back would endorse it.
  const statements = (await reportStatements(quotableText)).filter(
    ({line}) => slots.some(isAim) || !WISH.test(line),
  );
  const statement = chooseStatement(statements, slots, themeId);
  const leadSlot = slots.find(({isParaphrase}) => !isParaphrase);
  if (leadSlot === undefined) {
    return statements.length > 0
      ? [statement ?? statements[0]]
      : reportKeyword(quotableText, themeId);
  }
  const slotLine = acknowledgeSlot(leadSlot, random);
  const background = [statements[0], statement].find(
    line => line !== undefined && !mentionsSlot(line, leadSlot),
  );
  return isAim(leadSlot) && background !== undefined
    ? [background, slotLine]
    : [statement ?? slotLine];
}
