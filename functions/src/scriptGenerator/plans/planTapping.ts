import {EFT_ROUNDS, EFT_STAGES, STAGE_HEADINGS} from '@sotto/content/stages';
import type {Passage, TappingRounds} from '@sotto/content/stages';
import {TAP_POINT_LABELS, TAP_POINTS} from '@sotto/domain/scripts';
import type {ScriptLine, TapPoint} from '@sotto/domain/scripts';

import {splitChunks} from '../lists';
import {fillFrame, pairFrames} from '../personalization/fillFrames';
import type {Personalization} from '../personalization/personalize';
import {listAffirmations} from './affirmationBlocks';
import {takeAtLeast, takeOne} from './fillPlan';
import type {Block, Pool, Stage} from './fillPlan';
import type {Sources} from './Sources';

const [SETUP_POINT, ...ROUND_POINTS] = TAP_POINTS;
const SETUP_COUNT = 3;
const SLOT_SETUP_COUNT = 2;

type RoundType = keyof TappingRounds;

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

function listRoundPassages(
  owner: string,
  rounds: TappingRounds,
  type: RoundType,
): Passage[] {
  return rounds[type].map((lines, index) => ({
    id: `${owner}-${type}-${index}`,
    lines,
  }));
}

function createSetup(sources: Sources, {slots}: Personalization): Block {
  const slotSetups = pairFrames(slots, frames => frames.setups, sources.random)
    .slice(0, SLOT_SETUP_COUNT)
    .map(({frame, phrase}) => fillFrame(frame, phrase));
  const lines = [
    ...slotSetups,
    ...sources.orderThemeLines(theme => theme.tapping.setups),
  ]
    .slice(0, SETUP_COUNT)
    .map(line => addTapPoint(line, SETUP_POINT));
  return {lines};
}

function createSlotRounds(
  sources: Sources,
  {slots}: Personalization,
  type: RoundType,
): Block[] {
  if (type === 'remaining') {
    return [];
  }
  return pairFrames(slots, frames => frames[type], sources.random).map(
    ({frame, phrase}) => ({lines: frame.map(line => fillFrame(line, phrase))}),
  );
}

/** The one required round uses the user's words if there are any, and otherwise the theme's. */
function listRoundPools(
  sources: Sources,
  personalization: Personalization,
  type: RoundType,
): Pool[] {
  const slotRounds = createSlotRounds(sources, personalization, type);
  const themeRounds = sources.orderThemePassages(theme =>
    listRoundPassages(theme.id, theme.tapping, type),
  );
  const generalRounds = sources.orderPassages(
    listRoundPassages('eft', EFT_ROUNDS, type),
  );
  return [
    takeAtLeast(1, slotRounds.map(createRound), 5),
    takeAtLeast(
      slotRounds.length === 0 ? 1 : 0,
      themeRounds.map(createRound),
      8,
    ),
    takeAtLeast(0, generalRounds.map(createRound), 8),
  ];
}

function planRounds(
  sources: Sources,
  personalization: Personalization,
): Stage[] {
  const types: RoundType[] = ['problem', 'remaining', 'choice'];
  const breaths = sources.orderPassages(EFT_STAGES.breath);
  const affirmationRounds = splitChunks(
    listAffirmations(sources, personalization, 2),
    ROUND_POINTS.length,
  ).map(lines => createRound({lines}));
  const affirmationPool = takeAtLeast(0, affirmationRounds, 9);
  return types.map((type, typeIndex) => ({
    heading: STAGE_HEADINGS[type],
    pools: [
      ...listRoundPools(sources, personalization, type),
      ...(type === 'choice' ? [affirmationPool] : []),
      takeAtLeast(
        0,
        breaths.filter((_, index) => index % types.length === typeIndex),
        2,
      ),
    ],
  }));
}

export function planTapping(
  sources: Sources,
  personalization: Personalization,
): Stage[] {
  const takePassage = (name: keyof typeof EFT_STAGES): Pool =>
    takeOne(sources.orderPassages(EFT_STAGES[name]), 6);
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
    {heading: STAGE_HEADINGS.rerating, pools: [takePassage('rerating')]},
    {heading: STAGE_HEADINGS.close, pools: [takePassage('close')]},
  ];
}
