import type {ScriptLine} from '@sotto/domain/scripts';

/** Lines that are used together or not at all. */
export interface Block {
  lines: ScriptLine[];
  passageId?: string;
  /** Set for the passages of a stage that every theme uses. */
  isCommon?: boolean;
  /** Set for the passages of a stage that listPreferredPassages names. A script takes one of them. */
  isPreferred?: boolean;
}

export interface Pool {
  /** Most preferred first. */
  blocks: Block[];
  /** The pool's part of the session, relative to the plan's other pools. */
  weight: number;
  minCount: number;
  maxCount: number;
}

/** A block of the first pool opens the stage, and the other chosen blocks are spread evenly. */
export interface Stage {
  heading: string;
  pools: Pool[];
}

export interface Composition {
  script: ScriptLine[];
  passageIds: string[];
}

export function takeOne(blocks: Block[], weight: number): Pool {
  return {blocks, weight, minCount: 1, maxCount: 1};
}

export function takeAtLeast(
  minCount: number,
  blocks: Block[],
  weight: number,
): Pool {
  return {blocks, weight, minCount, maxCount: Infinity};
}
