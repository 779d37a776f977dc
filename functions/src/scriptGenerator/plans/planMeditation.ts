import {MEDITATION_STAGES, STAGE_HEADINGS} from '@sotto/content/stages';
import type {MeditationStyle} from '@sotto/domain/scripts';

import {createSlotPassages} from '../personalization/fillFrames';
import type {Personalization} from '../personalization/createPersonalization';
import {createAffirmationPool, createMantraBlock} from './affirmationBlocks';
import {takeAtLeast, takeOne} from './plan';
import type {Block, Stage} from './plan';
import type {Sources} from './Sources';

/** Pool weights for the style's own passages and the theme's two kinds. */
const STYLE_WEIGHTS: Record<
  MeditationStyle,
  {style: number; imagery: number; identity: number}
> = {
  identity: {style: 8, imagery: 16, identity: 20},
  visualization: {style: 7, imagery: 27, identity: 10},
  calm: {style: 9, imagery: 23, identity: 12},
  sleep: {style: 14, imagery: 23, identity: 9},
};

function orderStage(
  sources: Sources,
  name: keyof typeof MEDITATION_STAGES,
): Block[] {
  return sources.orderStage(MEDITATION_STAGES, name);
}

function planOpening(
  sources: Sources,
  {acknowledgement}: Personalization,
): Stage[] {
  return [
    {
      heading: STAGE_HEADINGS.arrive,
      pools: [
        takeOne(orderStage(sources, 'arrive'), 7),
        takeOne([{lines: acknowledgement}], 1),
      ],
    },
    {
      heading: STAGE_HEADINGS.breath,
      pools: [takeAtLeast(1, orderStage(sources, 'breath'), 5)],
    },
    {
      heading: STAGE_HEADINGS.body,
      pools: [takeAtLeast(1, orderStage(sources, 'body'), 5)],
    },
  ];
}

function planWork(
  sources: Sources,
  personalization: Personalization,
  style: MeditationStyle,
): Stage[] {
  const weights = STYLE_WEIGHTS[style];
  const imagery = sources.orderThemePassages(theme =>
    theme.imagery.filter(({isRestful}) => isRestful || style !== 'sleep'),
  );
  const identity = sources.orderThemePassages(theme => theme.identity);
  const styleStage = {
    heading: STAGE_HEADINGS[style],
    pools: [takeAtLeast(0, orderStage(sources, style), weights.style)],
  };
  const themeStage = {
    heading:
      style === 'sleep' ? STAGE_HEADINGS.intention : STAGE_HEADINGS[style],
    pools: [
      takeAtLeast(style === 'identity' ? 0 : 1, imagery, weights.imagery),
      takeAtLeast(style === 'identity' ? 1 : 0, identity, weights.identity),
      takeAtLeast(1, createSlotPassages(personalization.slots, sources), 14),
      takeAtLeast(0, orderStage(sources, 'practice'), 7),
      createAffirmationPool(sources, personalization, 10),
    ],
  };
  const suggestionStage = {
    heading: themeStage.heading,
    pools: [
      takeAtLeast(
        0,
        sources.orderThemePassages(theme => theme.suggestions),
        6,
      ),
    ],
  };
  // The other styles prepare for the theme. Sleep passages lead away from it.
  return style === 'sleep'
    ? [themeStage, suggestionStage, styleStage]
    : [styleStage, themeStage, suggestionStage];
}

function planEnding(sources: Sources, style: MeditationStyle): Stage[] {
  if (style === 'sleep') {
    return [
      {
        heading: STAGE_HEADINGS.sleep,
        pools: [takeOne(orderStage(sources, 'sleepClose'), 7)],
      },
    ];
  }
  return [
    {
      heading: STAGE_HEADINGS.integrate,
      pools: [
        takeAtLeast(0, orderStage(sources, 'integrate'), 4),
        takeOne([createMantraBlock(sources)], 1),
      ],
    },
    {
      heading: STAGE_HEADINGS.close,
      pools: [takeOne(orderStage(sources, 'close'), 7)],
    },
  ];
}

export function planMeditation(
  sources: Sources,
  personalization: Personalization,
  style: MeditationStyle,
): Stage[] {
  return [
    ...planOpening(sources, personalization),
    ...planWork(sources, personalization, style),
    ...planEnding(sources, style),
  ];
}
