import {STAGE_HEADINGS, SUBLIMINAL_STAGES} from '@sotto/content/stages';
import {shuffleItems} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';

import {isAffirmable} from '../../text/slots/slotTypes';
import {spreadLists} from '../lists';
import type {Personalization} from '../personalization/createPersonalization';
import {listAffirmations} from './affirmationBlocks';
import type {Composition} from './plan';
import type {Sources} from './Sources';

const BASE_AUTHORED_LINE_COUNT = 12;
const EXTRA_LINES_PER_MINUTE = 0.4;
const BASE_SLOT_LINE_COUNT = 4;
/** Of each kind that fits every theme: opening, general and closing. */
const COMMON_LINE_COUNT = 2;

function addHeading(lines: ScriptLine[], stage: string): ScriptLine[] {
  return lines.map(line => ({...line, stage}));
}

/** One cycle, which the renderer repeats. A longer session gets a longer cycle. */
export function composeSubliminal(
  sources: Sources,
  personalization: Personalization,
  lengthMin: number,
): Composition {
  const pickCommonLines = (
    name: keyof typeof SUBLIMINAL_STAGES,
  ): ScriptLine[] =>
    sources.orderLines(SUBLIMINAL_STAGES[name]).slice(0, COMMON_LINE_COUNT);
  const affirmations = listAffirmations(
    sources,
    personalization,
    BASE_SLOT_LINE_COUNT + personalization.slots.filter(isAffirmable).length,
  );
  const authoredCount = Math.round(
    BASE_AUTHORED_LINE_COUNT + lengthMin * EXTRA_LINES_PER_MINUTE,
  );
  const body = spreadLists(
    affirmations.filter(({userPhrases}) => userPhrases !== undefined),
    shuffleItems(
      affirmations
        .filter(({userPhrases}) => userPhrases === undefined)
        .slice(0, authoredCount),
      sources.random,
    ),
    pickCommonLines('general'),
  );
  return {
    script: [
      ...addHeading(pickCommonLines('opening'), STAGE_HEADINGS.opening),
      ...addHeading(body, STAGE_HEADINGS.affirmations),
      ...addHeading(pickCommonLines('closing'), STAGE_HEADINGS.close),
    ],
    passageIds: [],
  };
}
