import {HYPNOSIS_STAGES, STAGE_HEADINGS} from '@sotto/content/stages';
import type {HypnosisEnding} from '@sotto/domain/scripts';

import {createSlotPassages} from '../personalization/fillFrames';
import type {Personalization} from '../personalization/createPersonalization';
import {createAffirmationPool} from './affirmationBlocks';
import {takeAtLeast, takeOne} from './plan';
import type {Block, Pool, Stage} from './plan';
import type {Sources} from './Sources';

function listSuggestionPools(
  sources: Sources,
  personalization: Personalization,
  ending: HypnosisEnding,
): Pool[] {
  // Rehearsing a real moment would rouse a listener who is falling asleep.
  const scenes = sources.orderThemePassages(theme => [
    ...theme.identity,
    ...theme.imagery.filter(({isRestful}) => !isRestful && ending === 'wake'),
  ]);
  return [
    takeAtLeast(1, createSlotPassages(personalization.slots, sources), 11),
    takeAtLeast(0, scenes, 10),
    takeAtLeast(
      1,
      sources.orderThemePassages(theme => theme.suggestions),
      16,
    ),
    takeAtLeast(0, sources.orderStage(HYPNOSIS_STAGES, 'suggestion'), 1),
    createAffirmationPool(sources, personalization, 2),
  ];
}

/** Weights are percentages: introduction 5, induction 25, deepening 20, suggestion 40, return 10. */
export function planHypnosis(
  sources: Sources,
  personalization: Personalization,
  ending: HypnosisEnding,
): Stage[] {
  const orderStage = (name: keyof typeof HYPNOSIS_STAGES): Block[] =>
    sources.orderStage(HYPNOSIS_STAGES, name);
  const restfulPlaces = sources.orderThemePassages(theme =>
    theme.imagery.filter(({isRestful}) => isRestful),
  );
  const {introduction, induction, deepening, suggestion} = STAGE_HEADINGS;
  const lastStage = ending === 'sleep' ? 'sleepEnding' : 'return';
  return [
    {
      heading: introduction,
      pools: [
        takeOne(orderStage('introduction'), 4),
        takeOne([{lines: personalization.acknowledgement}], 1),
      ],
    },
    {heading: induction, pools: [takeOne(orderStage('induction'), 12)]},
    {heading: induction, pools: [takeAtLeast(0, orderStage('relaxation'), 13)]},
    {heading: deepening, pools: [takeOne(orderStage('countdown'), 6)]},
    {heading: deepening, pools: [takeAtLeast(0, orderStage('deepening'), 2)]},
    {heading: deepening, pools: [takeAtLeast(0, restfulPlaces, 12)]},
    {
      heading: suggestion,
      pools: listSuggestionPools(sources, personalization, ending),
    },
    {
      heading: STAGE_HEADINGS[lastStage],
      pools: [takeOne(orderStage(lastStage), 10)],
    },
  ];
}
