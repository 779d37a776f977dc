import {calculateSum, isScriptTooLong} from '@sotto/domain/pacing';
import {MODALITIES} from '@sotto/domain/scripts';
import type {Modality, ScriptLine, SessionFormat} from '@sotto/domain/scripts';

import {generateScript} from '../../functions/src/scriptGenerator/generateScript';
import type {Sample} from './evaluatePersonalization';
import {createRateFigures, formatPercent} from './figures';
import type {Figure} from './figures';
import {
  calculateOverlaps,
  estimateMaximumDurationSec,
  listRepeatedSentences,
} from './scriptMeasures';

const LONG_LENGTH_MIN = 30;
const MAX_THEME_OVERLAP = 0.25;
const SERIES = {scriptCount: 12, lengthMin: 20};

/** Successive scripts for one account, each avoiding the passages of those before it. */
export async function calculateSeriesOverlap(
  text: string,
  format: SessionFormat,
): Promise<number> {
  const scripts: ScriptLine[][] = [];
  const heardPassageIds: string[] = [];
  while (scripts.length < SERIES.scriptCount) {
    const seed = String(scripts.length);
    const {script, passageIds} = await generateScript({
      text,
      format,
      lengthMin: SERIES.lengthMin,
      seed,
      heardPassageIds,
    });
    scripts.push(script);
    heardPassageIds.push(...passageIds);
  }
  const overlaps = calculateOverlaps(scripts);
  return calculateSum(overlaps) / overlaps.length;
}

function isCompleteScript(
  script: ScriptLine[],
  format: SessionFormat,
): boolean {
  return (
    estimateMaximumDurationSec(script, format) >= LONG_LENGTH_MIN * 60 &&
    !isScriptTooLong(script, format, LONG_LENGTH_MIN) &&
    listRepeatedSentences(script).length === 0
  );
}

async function evaluateModality(
  texts: readonly string[],
  modality: Modality,
): Promise<Figure[]> {
  const format = {modality, style: null, ending: null};
  const longScripts: ScriptLine[][] = [];
  const seriesOverlaps: number[] = [];
  for (const text of texts) {
    const {script} = await generateScript({
      text,
      format,
      lengthMin: LONG_LENGTH_MIN,
      seed: '0',
    });
    longScripts.push(script);
    seriesOverlaps.push(await calculateSeriesOverlap(text, format));
  }
  const themeOverlaps = calculateOverlaps(longScripts);
  const guidedScripts = modality === 'subliminal' ? [] : longScripts;
  return [
    ...createRateFigures(
      `${modality}: fills 30 minutes with no repeat`,
      guidedScripts.map(script => isCompleteScript(script, format)),
      '100%',
    ),
    ...createRateFigures(
      `${modality}: theme pairs that share at most 25%`,
      themeOverlaps.map(overlap => overlap <= MAX_THEME_OVERLAP),
      '100%',
    ),
    {
      name: `${modality}: overlap of two themes, worst pair`,
      value: formatPercent(Math.max(0, ...themeOverlaps)),
      target: '<= 25%',
    },
    {
      name: `${modality}: mean overlap of twelve, worst theme`,
      value: formatPercent(Math.max(...seriesOverlaps)),
      target: '<= 40%',
    },
  ];
}

/** Uses one allowed intention for each theme among `samples`. */
export async function evaluateVariety(
  samples: readonly Sample[],
): Promise<Figure[]> {
  const textsByTheme = new Map(
    samples
      .filter(({verdict}) => verdict === 'allow')
      .map(({themes, row}) => [themes[0], row.text]),
  );
  const figures: Figure[] = [];
  for (const modality of textsByTheme.size > 0 ? MODALITIES : []) {
    figures.push(
      ...(await evaluateModality([...textsByTheme.values()], modality)),
    );
  }
  return figures;
}
