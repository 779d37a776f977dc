import {
  calculateSum,
  estimateLineDurationsSec,
  getPauseRanges,
} from '@sotto/domain/pacing';
import {isSleepFormat} from '@sotto/domain/scripts';
import type {ScriptLine, SessionFormat} from '@sotto/domain/scripts';

import {spreadLists} from '../lists';
import type {Block, Composition, Pool, Stage} from './plan';

/** Where a planned pause lies between the renderer's shortest (0) and longest (1). */
const PAUSE_FRACTION = {waking: 0.65, sleep: 0.8};
/** A required block's duration relative to its pool's time: brief in a short session, full in a long one. */
const FIT_LIMITS = {min: 0.45, max: 1.4};

type TimedBlock = Block & {durationSec: number};

interface Selection {
  pool: Pool;
  chosen: TimedBlock[];
  remaining: TimedBlock[];
}

function estimateDurationSec(
  lines: ScriptLine[],
  format: SessionFormat,
): number {
  const fraction = PAUSE_FRACTION[isSleepFormat(format) ? 'sleep' : 'waking'];
  const lineDurationsSec = estimateLineDurationsSec(lines, format);
  const pausesSec = getPauseRanges(lines, lineDurationsSec).map(
    ({minSec, maxSec}) => minSec + (maxSec - minSec) * fraction,
  );
  return calculateSum(lineDurationsSec) + calculateSum(pausesSec);
}

function sumDurations(blocks: readonly TimedBlock[]): number {
  return calculateSum(blocks.map(({durationSec}) => durationSec));
}

function selectRequiredBlocks(
  pool: Pool,
  budgetSec: number,
  format: SessionFormat,
): Selection {
  const blocks = pool.blocks.map(block => ({
    ...block,
    durationSec: estimateDurationSec(block.lines, format),
  }));
  const durationsSec = blocks.map(({durationSec}) => durationSec);
  const idealSec = Math.min(
    Math.max(budgetSec / pool.minCount, Math.min(...durationsSec)),
    Math.max(...durationsSec),
  );
  const getMisfit = ({durationSec}: TimedBlock): number =>
    Math.max(
      0,
      idealSec * FIT_LIMITS.min - durationSec,
      durationSec - idealSec * FIT_LIMITS.max,
    );
  const chosen = blocks
    .toSorted((first, second) => getMisfit(first) - getMisfit(second))
    .slice(0, pool.minCount);
  return {
    pool,
    chosen,
    remaining: blocks.filter(block => !chosen.includes(block)),
  };
}

/** The pool that would be least over its share halfway through its next block. */
function findLeastFilledSelection(
  selections: Selection[],
  freeSec: number,
): Selection | undefined {
  const getLoad = ({pool, chosen, remaining}: Selection): number =>
    (sumDurations(chosen) + remaining[0].durationSec / 2) / pool.weight;
  return selections
    .filter(
      ({pool, chosen, remaining}) =>
        chosen.length < pool.maxCount &&
        remaining.length > 0 &&
        remaining[0].durationSec <= freeSec,
    )
    .sort((first, second) => getLoad(first) - getLoad(second))[0];
}

/** A passage's id ends in the word for its image. One script should not have two rains. */
function removeUsedImages(selections: Selection[]): void {
  const getImage = ({passageId}: Block): string | undefined =>
    passageId?.match(/[a-z]+$/)?.[0];
  const usedImages = new Set(
    selections.flatMap(({chosen}) => chosen.map(getImage)),
  );
  usedImages.delete(undefined);
  for (const selection of selections) {
    selection.remaining = selection.remaining.filter(
      block => !usedImages.has(getImage(block)),
    );
  }
}

function selectBlocks(
  pools: Pool[],
  format: SessionFormat,
  lengthSec: number,
): Selection[] {
  const totalWeight = calculateSum(pools.map(({weight}) => weight));
  const selections = pools.map(pool =>
    selectRequiredBlocks(pool, (lengthSec * pool.weight) / totalWeight, format),
  );
  for (;;) {
    removeUsedImages(selections);
    const usedSec = sumDurations(selections.flatMap(({chosen}) => chosen));
    const selection = findLeastFilledSelection(selections, lengthSec - usedSec);
    if (selection === undefined) {
      return selections;
    }
    selection.chosen.push(...selection.remaining.splice(0, 1));
  }
}

/** Takes each pool's required blocks, then adds blocks by weight until the time is full. */
export function fillPlan(
  stages: Stage[],
  format: SessionFormat,
  lengthMin: number,
): Composition {
  const selections = selectBlocks(
    stages.flatMap(({pools}) => pools),
    format,
    lengthMin * 60,
  );
  const blocks = stages.flatMap(({heading, pools}) =>
    spreadLists(
      ...selections
        .filter(({pool}) => pools.includes(pool))
        .map(({chosen}) => chosen),
    ).map(block => ({...block, heading})),
  );
  return {
    script: blocks.flatMap(({lines, heading}) =>
      lines.map(line => ({...line, stage: heading})),
    ),
    passageIds: [...new Set(blocks.flatMap(({passageId}) => passageId ?? []))],
  };
}
