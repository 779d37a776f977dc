import {createRandom} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';

import {screenLines} from '../safety/screenLines';
import {convertToSecondPerson} from '../text/convertPerson';
import type {Slot} from '../text/extractSlots';
import {
  createSlotLines,
  MIN_PERSONALIZED_LINE_COUNT,
} from './personalization/fillFrames';
import {
  NO_PERSONALIZATION,
  createPersonalization,
} from './personalization/createPersonalization';
import type {Personalization} from './personalization/createPersonalization';
import {chooseScriptTexts} from './plans/chooseScriptTexts';
import {composeSubliminal} from './plans/composeSubliminal';
import {fillPlan} from './plans/fillPlan';
import type {Composition} from './plans/plan';
import {planHypnosis} from './plans/planHypnosis';
import {planMeditation} from './plans/planMeditation';
import {planTapping} from './plans/planTapping';
import {Sources} from './plans/Sources';
import {readIntention} from './readIntention';
import type {Intention} from './readIntention';
import type {GeneratedScript, ScriptRequest} from './scriptRequest';
import {suggestStyle} from './suggestStyle';

const MAX_ATTEMPT_COUNT = 8;
/** A flag may be due to the frame, but repeated flags are due to the phrase. */
const MAX_FLAGS_PER_SLOT = 2;
/** Fits one row of the session list on a small phone. */
const MAX_TITLE_LENGTH = 44;

function composeModality(
  {format, lengthMin}: ScriptRequest,
  {themes}: Intention,
  sources: Sources,
  personalization: Personalization,
): Composition {
  switch (format.modality) {
    case 'subliminal':
      return composeSubliminal(sources, personalization, lengthMin);
    case 'meditation': {
      const style = format.style ?? suggestStyle(themes[0]);
      const plan = planMeditation(sources, personalization, style);
      return fillPlan(plan, {...format, style}, lengthMin);
    }
    case 'hypnosis': {
      const plan = planHypnosis(
        sources,
        personalization,
        format.ending ?? 'wake',
      );
      return fillPlan(plan, format, lengthMin);
    }
    case 'eft':
      return fillPlan(
        planTapping(sources, personalization, lengthMin),
        format,
        lengthMin,
      );
  }
}

function createTitle(sources: Sources, {slots}: Personalization): string {
  const slotTitles = createSlotLines(
    slots.slice(0, 1),
    ({titles}) => titles,
    sources.random,
    0,
  ).filter(({line}) => line.length <= MAX_TITLE_LENGTH);
  return [...slotTitles, ...sources.orderThemeLines(theme => theme.titles)][0]
    .line;
}

function countSlotLines(
  script: ScriptLine[],
  {acknowledgement, profileAffirmations}: Personalization,
): number {
  const otherLines = [...acknowledgement, ...profileAffirmations];
  return script.filter(
    ({line, userPhrases}) =>
      userPhrases !== undefined &&
      !otherLines.some(other => line.endsWith(other.line)),
  ).length;
}

/**
 * Approval screens the lines again, so a script that would be flagged there is never offered.
 * Each attempt draws other frames and omits the line that was flagged.
 */
async function composeScreened(
  composeWith: (personalization: Personalization) => GeneratedScript,
  {slots, acknowledgement, profileAffirmations}: Personalization,
): Promise<GeneratedScript> {
  const flaggedLines: string[] = [];
  const isUnflagged = ({line}: ScriptLine): boolean =>
    !flaggedLines.some(flaggedLine => flaggedLine.endsWith(line));
  const isUsable = ({phrase}: Slot): boolean =>
    flaggedLines.filter(
      line =>
        line.includes(phrase) || line.includes(convertToSecondPerson(phrase)),
    ).length <= MAX_FLAGS_PER_SLOT;
  while (flaggedLines.length < MAX_ATTEMPT_COUNT) {
    const generated = composeWith({
      slots: slots.filter(isUsable),
      acknowledgement: acknowledgement.filter(isUnflagged),
      profileAffirmations: profileAffirmations.filter(isUnflagged),
    });
    const lines = generated.script.map(({line}) => line);
    const {lineIndex} = await screenLines(lines);
    if (lineIndex === null) {
      return generated;
    }
    flaggedLines.push(lines[lineIndex]);
  }
  return composeWith(NO_PERSONALIZATION);
}

export async function composeScript(
  request: ScriptRequest,
): Promise<GeneratedScript> {
  const intention = await readIntention(request);
  const {safety, themes} = intention;
  if (safety.verdict === 'refuse') {
    return {
      ...safety,
      themes,
      title: '',
      script: [],
      isPersonalized: false,
      passageIds: [],
    };
  }

  // With the theme in the seed, one seed does not give two themes the same stage passages.
  const random = createRandom(`${request.seed}:${themes[0]}`);
  const composeWith = (personalization: Personalization): GeneratedScript => {
    const sources = new Sources(
      intention,
      chooseScriptTexts(intention, personalization.slots),
      request.heardPassageIds ?? [],
      random,
    );
    const composition = composeModality(
      request,
      intention,
      sources,
      personalization,
    );
    const slotLineCount = countSlotLines(composition.script, personalization);
    return {
      ...safety,
      themes,
      title: createTitle(sources, personalization),
      ...composition,
      isPersonalized: slotLineCount >= MIN_PERSONALIZED_LINE_COUNT,
    };
  };

  return safety.verdict === 'allow'
    ? composeScreened(
        composeWith,
        await createPersonalization(request, intention, random),
      )
    : composeWith(NO_PERSONALIZATION);
}
