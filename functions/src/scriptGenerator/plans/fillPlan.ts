import {calculateSum} from '@sotto/domain/pacing';
import type {SessionFormat} from '@sotto/domain/scripts';

import {spreadLists} from '../lists';
import type {Block, Composition, Pool, Stage} from './plan';
import {
  isBrief,
  selectRequiredBlocks,
  sumDurations,
} from './selectRequiredBlocks';
import type {Selection, TimedBlock} from './selectRequiredBlocks';

/** A stage's two preferred passages are a brief one and a full one, and only one may fit. */
const CANDIDATE_COUNT = 2;

interface Candidate {
  selection: Selection;
  block: TimedBlock;
}

/** The next block of the pool that would be least over its share halfway through that block. */
function findNextBlock(
  selections: Selection[],
  freeSec: number,
): Candidate | undefined {
  const getLoad = ({selection, block}: Candidate): number =>
    (sumDurations(selection.chosen) + block.durationSec / 2) /
    selection.pool.weight;
  return selections
    .filter(({pool, chosen}) => chosen.length < pool.maxCount)
    .flatMap(selection => {
      const block = selection.remaining
        .slice(0, CANDIDATE_COUNT)
        .find(({durationSec}) => durationSec <= freeSec);
      return block === undefined ? [] : {selection, block};
    })
    .sort((first, second) => getLoad(first) - getLoad(second))[0];
}

/** A common stage gives one preferred passage and one brief one at most. */
function excludesBlock(chosen: Block, block: Block): boolean {
  return Boolean(
    (chosen.isPreferred && block.isPreferred) ||
    (block.isCommon && isBrief(chosen) && isBrief(block)),
  );
}

function removeConflicts(selections: Selection[]): void {
  // A passage's id ends in the word for its image. One script should not have two rains.
  const getImage = ({passageId}: Block): string | undefined =>
    passageId?.match(/[a-z]+$/)?.[0];
  const usedImages = new Set(
    selections.flatMap(({chosen}) => chosen.map(getImage)),
  );
  usedImages.delete(undefined);
  for (const selection of selections) {
    selection.remaining = selection.remaining.filter(
      block =>
        !usedImages.has(getImage(block)) &&
        !selection.chosen.some(chosen => excludesBlock(chosen, block)),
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
    removeConflicts(selections);
    const usedSec = sumDurations(selections.flatMap(({chosen}) => chosen));
    const candidate = findNextBlock(selections, lengthSec - usedSec);
    if (candidate === undefined) {
      return selections;
    }
    const {selection, block} = candidate;
    selection.chosen.push(block);
    selection.remaining = selection.remaining.filter(other => other !== block);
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
  const blocks = stages.flatMap(({heading, pools}) => {
    const lists = selections
      .filter(({pool}) => pools.includes(pool))
      .map(({chosen}) => chosen);
    return [
      ...new Set([...lists[0].slice(0, 1), ...spreadLists(...lists)]),
    ].map(block => ({...block, heading}));
  });
  return {
    script: blocks.flatMap(({lines, heading}) =>
      lines.map(line => ({...line, stage: heading})),
    ),
    passageIds: [...new Set(blocks.flatMap(({passageId}) => passageId ?? []))],
  };
}
