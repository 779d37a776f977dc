import {LINKING_FRAMES} from '@sotto/content/frames';
import type {ScriptLine} from '@sotto/domain/scripts';

import {splitChunks} from '../lists';
import {createSlotAffirmations} from '../personalization/fillFrames';
import type {Personalization} from '../personalization/createPersonalization';
import {takeAtLeast} from './plan';
import type {Block, Pool} from './plan';
import type {Sources} from './Sources';

const AFFIRMATIONS_PER_BLOCK = 4;
const MAX_BLOCK_COUNT = 3;
const SLOT_LINE_COUNT = 2;

/** The user's own affirmations are often drafted from the same theme text and frames. */
function removeRepeatedLines(lines: readonly ScriptLine[]): ScriptLine[] {
  return lines.filter(
    ({line}, index) => lines.findIndex(other => other.line === line) === index,
  );
}

/** `slotLineCount` from the intention with the profile's after the first, then the theme's. */
export function listAffirmations(
  sources: Sources,
  {slots, profileAffirmations}: Personalization,
  slotLineCount: number,
): ScriptLine[] {
  const slotLines = createSlotAffirmations(slots, sources.random).slice(
    0,
    slotLineCount,
  );
  return removeRepeatedLines([
    ...slotLines.toSpliced(1, 0, ...profileAffirmations),
    ...sources.orderThemeLines(theme => theme.affirmations),
  ]);
}

/** Short groups of affirmations, each after a line that explains the change to "I". */
export function createAffirmationPool(
  sources: Sources,
  personalization: Personalization,
  weight: number,
): Pool {
  const leads = sources.orderLines(LINKING_FRAMES.affirmationLeads);
  const blocks = splitChunks(
    listAffirmations(sources, personalization, SLOT_LINE_COUNT),
    AFFIRMATIONS_PER_BLOCK,
  )
    .slice(0, MAX_BLOCK_COUNT)
    .map((lines, index) => ({lines: [leads[index], ...lines]}));
  const {slots, profileAffirmations} = personalization;
  const minCount = Math.min(1, slots.length + profileAffirmations.length);
  return takeAtLeast(minCount, blocks, weight);
}

export function createMantraBlock(sources: Sources): Block {
  const [lead] = sources.orderLines(LINKING_FRAMES.mantraLeads);
  const [mantra] = sources.orderThemeLines(theme => theme.mantras);
  return {lines: [lead, {line: `${mantra.line}.`}]};
}
