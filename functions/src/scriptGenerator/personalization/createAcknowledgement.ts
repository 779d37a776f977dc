import {FRAMES, LINKING_FRAMES} from '@sotto/content/frames';
import {GRAMMAR} from '@sotto/content/lexicon';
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
import {sumThemeWeights} from '../../text/sumThemeWeights';
import {splitWords} from '../../text/words';
import {fillFrame} from './fillFrames';
import {quoteText, reportKeyword, reportStatements} from './reportedSpeech';

const WISH =
  /\byou (?:just |really )?(?:want|would like) to (?:be|become|accept|believe|trust|make(?! it through| time))\b/;
/** hasHarmfulGoal flags "stop reading his texts" for the habit that the user wants to leave. */
const HARMLESS_CESSATION = new RegExp(
  `^(?:${GRAMMAR.harmlessCessations.join('|')})\\b`,
);
const MAX_SHORT_WORD_COUNT = 15;
const MIN_WEIGHT = 4;
const MIN_WEIGHT_SHARE = 0.35;
const MAX_STATEMENT_COUNT = 2;

function mentionsSlot({line}: ScriptLine, {phrase}: Slot): boolean {
  const lineStems = listContentStems(line.toLowerCase());
  return (
    line.includes(convertToSecondPerson(phrase)) ||
    listContentStems(phrase.toLowerCase()).some(stem =>
      lineStems.includes(stem),
    )
  );
}

/** Drops the scene-setting of a story, such as "we had a week in Crete". */
function chooseStatements(
  statements: readonly ScriptLine[],
  cleanedText: string,
  slots: readonly Slot[],
  themeId: ThemeId,
): ScriptLine[] {
  const isShortText = splitWords(cleanedText).length <= MAX_SHORT_WORD_COUNT;
  const textWeight = sumThemeWeights(cleanedText, themeId);
  const getWeight = ({userPhrases = []}: ScriptLine): number =>
    sumThemeWeights(userPhrases.join(' '), themeId);
  const relevant = statements.filter(
    statement =>
      isShortText ||
      getWeight(statement) >=
        Math.max(MIN_WEIGHT, textWeight * MIN_WEIGHT_SHARE) ||
      slots.some(slot => !slot.isTentative && mentionsSlot(statement, slot)),
  );
  if (relevant.length > 0) {
    return relevant.slice(0, MAX_STATEMENT_COUNT);
  }
  return statements
    .filter(
      statement => getWeight(statement) > 0 || !isPositiveText(statement.line),
    )
    .sort((first, second) => getWeight(second) - getWeight(first))
    .slice(0, 1);
}

/** Rewords a line that opens like the one before it: "You also said that…". */
function varyOpenings(lines: readonly ScriptLine[]): ScriptLine[] {
  return lines.map((current, index) => {
    const repeated = LINKING_FRAMES.repeatedOpenings.find(
      ({opening}) =>
        index > 0 &&
        current.line.startsWith(opening) &&
        lines[index - 1].line.startsWith(opening),
    );
    return repeated === undefined
      ? current
      : {
          ...current,
          line: current.line.replace(repeated.opening, repeated.replacement),
        };
  });
}

function acknowledgeSlot({type, phrase}: Slot, random: Random): ScriptLine {
  const frame = pickItem(FRAMES[type].acknowledgements, random);
  return fillFrame(frame, convertToSecondPerson(phrase));
}

/** The part of `cleanedText` that may be said back, which may be empty. */
async function findRepeatableText(cleanedText: string): Promise<string> {
  // An account of mistreatment is distressing to hear, and often blames the user.
  if (mentionsMistreatment(cleanedText)) {
    return '';
  }
  return (await hasHarmfulGoal(cleanedText, 'rawText'))
    ? (HARMLESS_CESSATION.exec(cleanedText)?.[0] ?? '')
    : cleanedText;
}

/** What is happening, in the user's words, and then what they want. */
export async function createAcknowledgement(
  text: string,
  slots: readonly Slot[],
  themeId: ThemeId,
  random: Random,
): Promise<ScriptLine[]> {
  const repeatableText = await findRepeatableText(await cleanText(text));
  // A wish that no allowlist accepted may be harmful, and saying it back would endorse it.
  const statements = (await reportStatements(repeatableText)).filter(
    ({line}) => slots.some(isAim) || !WISH.test(line),
  );
  const chosen = chooseStatements(statements, repeatableText, slots, themeId);
  const leadSlot = slots.find(
    ({isParaphrase, isTentative}) => !isParaphrase && !isTentative,
  );
  if (leadSlot === undefined) {
    const lines =
      chosen.length > 0
        ? varyOpenings(chosen)
        : await quoteText(repeatableText, themeId);
    return lines.length > 0 ? lines : reportKeyword(repeatableText, themeId);
  }
  const slotLine = acknowledgeSlot(leadSlot, random);
  const background = chosen.find(line => !mentionsSlot(line, leadSlot));
  if (isAim(leadSlot) && background !== undefined) {
    return [background, slotLine];
  }
  return chosen.length > 0 ? varyOpenings(chosen) : [slotLine];
}
