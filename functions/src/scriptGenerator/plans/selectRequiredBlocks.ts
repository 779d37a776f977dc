import {calculateSum} from '@sotto/domain/pacing';
import type {SessionFormat} from '@sotto/domain/scripts';

import {getDurationSec} from './blockDuration';
import type {Block, Pool} from './plan';

/** A required block's duration relative to its pool's time: brief in a short session, full in a long one. */
const FIT_LIMITS = {min: 0.45, max: 1.1};
const MAX_BRIEF_LINE_COUNT = 3;

export type TimedBlock = Block & {durationSec: number};

export interface Selection {
  pool: Pool;
  chosen: TimedBlock[];
  remaining: TimedBlock[];
}

export function sumDurations(blocks: readonly TimedBlock[]): number {
  return calculateSum(blocks.map(({durationSec}) => durationSec));
}

export function isBrief({lines}: Block): boolean {
  return (
    lines.length <= MAX_BRIEF_LINE_COUNT &&
    lines.every(({silenceSec}) => silenceSec === undefined)
  );
}

/** 0 when the mean duration of `blocks` suits `budgetSec`. Too long is worse than too short. */
function calculateMisfit(
  blocks: readonly TimedBlock[],
  budgetSec: number,
): number {
  const ratio = sumDurations(blocks) / blocks.length / budgetSec;
  if (ratio > FIT_LIMITS.max) {
    return ratio;
  }
  return ratio < FIT_LIMITS.min ? 1 : 0;
}

export function selectRequiredBlocks(
  pool: Pool,
  budgetSec: number,
  format: SessionFormat,
): Selection {
  const blocks = pool.blocks.map(block => ({
    ...block,
    durationSec: getDurationSec(block, format),
  }));
  // Judging by size class leaves the choice within a class to the pool's order.
  const [briefMisfit, fullMisfit] = [true, false].map(isBriefClass =>
    calculateMisfit(
      blocks.filter(block => isBrief(block) === isBriefClass),
      budgetSec,
    ),
  );
  const getMisfit = (block: Block): number =>
    isBrief(block) ? briefMisfit : fullMisfit;
  const chosen = blocks
    .toSorted((first, second) => getMisfit(first) - getMisfit(second))
    .slice(0, pool.minCount);
  const takesBriefOnly =
    fullMisfit > FIT_LIMITS.max && blocks.some(({isCommon}) => isCommon);
  return {
    pool,
    chosen,
    remaining: blocks.filter(
      block => !chosen.includes(block) && (isBrief(block) || !takesBriefOnly),
    ),
  };
}
