import type {Passage} from '@sotto/content/stages';
import type {ScriptText} from '@sotto/content/themes';
import {shuffleItems} from '@sotto/domain/random';
import {TAP_POINT_LABELS, TAP_POINTS} from '@sotto/domain/scripts';
import type {ScriptLine, TapPoint} from '@sotto/domain/scripts';

import {splitChunks} from '../lists';
import type {Personalization} from '../personalization/createPersonalization';
import {createSlotLines, fillBlocks} from '../personalization/fillFrames';
import {listAffirmations} from './affirmationBlocks';
import type {Block} from './plan';
import type {Sources} from './Sources';

const [SETUP_POINT, ...ROUND_POINTS] = TAP_POINTS;
const SETUP_COUNT = 3;
export const ROUND_TYPES = ['problem', 'remaining', 'choice'] as const;

export type RoundType = (typeof ROUND_TYPES)[number];

function addTapPoint(line: ScriptLine, tapPoint: TapPoint): ScriptLine {
  return {
    ...line,
    tapPoint,
    line: `${TAP_POINT_LABELS[tapPoint]}. ${line.line}`,
  };
}

export function createRound(block: Block): Block {
  const lines = block.lines.map((line, index) =>
    addTapPoint(line, ROUND_POINTS[index]),
  );
  return {...block, lines};
}

export function createSetup(sources: Sources, {slots}: Personalization): Block {
  const slotSetups = createSlotLines(
    slots,
    ({tapping}) => tapping.setups,
    sources.random,
    0,
  );
  const lines = [
    ...slotSetups,
    ...sources.orderThemeLines(theme => theme.tapping.setups),
  ]
    .slice(0, SETUP_COUNT)
    .map(line => addTapPoint(line, SETUP_POINT));
  return {lines};
}

/** Rounds at one index follow one thought from problem to choice, so they are ordered together. */
export function listSequences({id, tapping}: ScriptText): Passage[] {
  return tapping.problem.map((_, index) => ({
    id: `${id}-tapping-${index}`,
    lines: ROUND_TYPES.flatMap(type => tapping[type][index]),
  }));
}

/** The first round ends on the user's own words, if there are any. */
export function createThemeRounds(
  sequences: Block[],
  {slots}: Personalization,
  type: RoundType,
): Block[] {
  const reminders = fillBlocks(
    slots,
    ({tapping}) => [{lines: [{line: tapping.reminders[type]}]}],
    1,
  )
    .flatMap(({lines}) => lines)
    .slice(0, 1);
  return sequences.map((sequence, index) => {
    const rounds = splitChunks(sequence.lines, ROUND_POINTS.length);
    const lines = rounds[ROUND_TYPES.indexOf(type)];
    return createRound({
      ...sequence,
      lines:
        index < reminders.length ? lines.with(-1, reminders[index]) : lines,
    });
  });
}

export function createSlotRounds(
  sources: Sources,
  {slots}: Personalization,
  type: RoundType,
): Block[] {
  return fillBlocks(
    slots,
    ({tapping}) =>
      shuffleItems(tapping[type], sources.random).map(round => ({
        lines: round.map(line => ({line})),
      })),
    0,
  ).map(createRound);
}

export function createAffirmationRounds(
  sources: Sources,
  personalization: Personalization,
): Block[] {
  const affirmations = listAffirmations(sources, personalization, 0);
  return splitChunks(affirmations, ROUND_POINTS.length).map(lines =>
    createRound({lines}),
  );
}
