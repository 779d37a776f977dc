import type {Passage} from '@sotto/content/stages';
import type {Random} from '@sotto/domain/random';
import {THEME_IDS} from '@sotto/domain/themes';
import type {ThemeId} from '@sotto/domain/themes';

/** Must be prime, at least the number of stages of a modality, and at most a stage's size. */
export const GROUP_COUNT = 11;
const CODES_PER_THEME = Math.floor(GROUP_COUNT ** 2 / THEME_IDS.length);

/** Draws one of the codes that belong to `themeId` alone. */
export function drawGroupCode(themeId: ThemeId, random: Random): number {
  const variantIndex = Math.floor(random() * CODES_PER_THEME);
  return THEME_IDS.indexOf(themeId) + variantIndex * THEME_IDS.length;
}

/**
 * The passages of a stage that a script with `groupCode` tries first. Independent random choices
 * would sometimes give two themes the same passages in most stages. The group indexes of a code
 * form a Reed-Solomon codeword of dimension 2, so two codes agree in at most one stage.
 */
export function listPreferredPassages(
  passages: readonly Passage[],
  stageIndex: number,
  groupCode: number,
): Passage[] {
  const slope = Math.floor(groupCode / GROUP_COUNT);
  const groupIndex = (groupCode + slope * stageIndex) % GROUP_COUNT;
  // Dealing by length gives every group a brief passage and a full one.
  const group = passages
    .toSorted((first, second) => first.lines.length - second.lines.length)
    .filter((_, index) => index % GROUP_COUNT === groupIndex);
  return [...group.slice(0, 1), ...group.slice(-1)];
}
