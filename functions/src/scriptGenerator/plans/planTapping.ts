import {FRAMES} from '@sotto/content/frames';
import {EFT_ROUNDS, EFT_STAGES, STAGE_HEADINGS} from '@sotto/content/stages';
import type {Passage} from '@sotto/content/stages';
import type {ScriptText} from '@sotto/content/themes';
import {shuffleItems} from '@sotto/domain/random';
import {TAP_POINT_LABELS, TAP_POINTS} from '@sotto/domain/scripts';
import type {ScriptLine, TapPoint} from '@sotto/domain/scripts';

import {splitChunks} from '../lists';
import {createSlotLines, fillBlocks} from '../personalization/fillFrames';
import type {Personalization} from '../personalization/createPersonalization';
import {listAffirmations} from './affirmationBlocks';
import {takeAtLeast, takeOne} from './plan';
import type {Block, Pool, Stage} from './plan';
import type {Sources} from './Sources';

const [SETUP_POINT, ...ROUND_POINTS] = TAP_POINTS;
const SETUP_COUNT = 3;
const ROUND_TYPES = ['problem', 'remaining', 'choice'] as const;
const SLOT_ROUND_WEIGHTS = {problem: 5, remaining: 1.5, choice: 4};

type RoundType = (typeof ROUND_TYPES)[number];

function listGeneralRounds(type: RoundType): Passage[] {
  return EFT_ROUNDS[type].map((lines, index) => ({
    id: `eft-${type}-${index}`,
    lines,
  }));
}

const COMMON_STAGES = {
  ...EFT_STAGES,
  problem: listGeneralRounds('problem'),
  remaining: listGeneralRounds('remaining'),
  choice: listGeneralRounds('choice'),
};

function addTapPoint(line: ScriptLine, tapPoint: TapPoint): ScriptLine {
  return {
    ...line,
    tapPoint,
    line: `${TAP_POINT_LABELS[tapPoint]}. ${line.line}`,
  };
}

function createRound(block: Block): Block {
  const lines = block.lines.map((line, index) =>
    addTapPoint(line, ROUND_POINTS[index]),
  );
  return {...block, lines};
}

function createSetup(sources: Sources, {slots}: Personalization): Block {
  const slotSetups = createSlotLines(
    slots,
    ({tapping}) => tapping.setups,
    sources.random,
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
function listSequences({id, tapping}: ScriptText): Passage[] {
  return tapping.problem.map((_, index) => ({
    id: `${id}-tapping-${index}`,
    lines: ROUND_TYPES.flatMap(type => tapping[type][index]),
  }));
}

/** The first round ends on the user's own words, if there are any. */
function createThemeRounds(
  sequences: Block[],
  {slots}: Personalization,
  type: RoundType,
): Block[] {
  const reminders = fillBlocks(slots, ({tapping}) => [
    {lines: [{line: tapping.reminders[type]}]},
  ])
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

function createSlotRounds(
  sources: Sources,
  {slots}: Personalization,
  type: RoundType,
): Block[] {
  return fillBlocks(slots, ({tapping}) =>
    shuffleItems(tapping[type], sources.random).map(round => ({
      lines: round.map(line => ({line})),
    })),
  ).map(createRound);
}

function createAffirmationRounds(
  sources: Sources,
  personalization: Personalization,
): Block[] {
  const affirmations = listAffirmations(sources, personalization, 0);
  return splitChunks(affirmations, ROUND_POINTS.length).map(lines =>
    createRound({lines}),
  );
}

function planRounds(
  sources: Sources,
  personalization: Personalization,
): Stage[] {
  const themeSequences = sources.orderThemePassages(listSequences);
  const breaths = sources.orderPassages(EFT_STAGES.breath);
  return ROUND_TYPES.map((type, typeIndex) => {
    const pools = [
      takeAtLeast(
        1,
        createThemeRounds(themeSequences, personalization, type),
        10,
      ),
      takeAtLeast(
        0,
        createSlotRounds(sources, personalization, type),
        SLOT_ROUND_WEIGHTS[type],
      ),
      takeAtLeast(
        0,
        sources.orderStage(COMMON_STAGES, type).map(createRound),
        6,
      ),
      takeAtLeast(
        0,
        breaths.filter((_, index) => index % ROUND_TYPES.length === typeIndex),
        1.5,
      ),
    ];
    return {heading: STAGE_HEADINGS[type], pools};
  });
}

export function planTapping(
  sources: Sources,
  personalization: Personalization,
): Stage[] {
  const takePassage = (name: keyof typeof EFT_STAGES): Pool =>
    takeOne(sources.orderStage(COMMON_STAGES, name), 6);
  return [
    {
      heading: STAGE_HEADINGS.introduction,
      pools: [
        takePassage('introduction'),
        takeOne([{lines: personalization.acknowledgement}], 1),
      ],
    },
    {heading: STAGE_HEADINGS.rating, pools: [takePassage('rating')]},
    {
      heading: STAGE_HEADINGS.setup,
      pools: [
        takePassage('setup'),
        takeOne([createSetup(sources, personalization)], 3),
      ],
    },
    ...planRounds(sources, personalization),
    {
      heading: STAGE_HEADINGS.choice,
      pools: [
        takeAtLeast(0, createAffirmationRounds(sources, personalization), 10),
      ],
    },
    {heading: STAGE_HEADINGS.rerating, pools: [takePassage('rerating')]},
    {heading: STAGE_HEADINGS.close, pools: [takePassage('close')]},
  ];
}
