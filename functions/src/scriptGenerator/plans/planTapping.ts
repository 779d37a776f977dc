import {EFT_ROUNDS, EFT_STAGES, STAGE_HEADINGS} from '@sotto/content/stages';
import type {Passage} from '@sotto/content/stages';

import type {Personalization} from '../personalization/createPersonalization';
import {takeAtLeast, takeOne} from './plan';
import type {Pool, Stage} from './plan';
import type {Sources} from './Sources';
import {
  createAffirmationRounds,
  createRound,
  createSetup,
  createSlotRounds,
  createThemeRounds,
  listSequences,
  ROUND_TYPES,
} from './tappingBlocks';
import type {RoundType} from './tappingBlocks';

/** Every sequence that a script begins is followed to its choice round. */
const MINUTES_PER_SEQUENCE = 7;
const SLOT_ROUND_WEIGHTS = {problem: 5, remaining: 2, choice: 4};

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

function planRounds(
  sources: Sources,
  personalization: Personalization,
  lengthMin: number,
): Stage[] {
  const themeSequences = sources
    .orderThemePassages(listSequences)
    .slice(0, Math.max(1, Math.floor(lengthMin / MINUTES_PER_SEQUENCE)));
  const breaths = sources.orderPassages(EFT_STAGES.breath);
  return ROUND_TYPES.map((type, typeIndex) => {
    const pools = [
      takeAtLeast(
        themeSequences.length,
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
  lengthMin: number,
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
    ...planRounds(sources, personalization, lengthMin),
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
