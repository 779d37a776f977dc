import {STARTER_AFFIRMATION_COUNTS} from '@sotto/domain/account';
import {AFFIRMATION_LIMITS, affirmationTextSchema} from '@sotto/domain/profile';
import {z} from 'zod';

import {createId} from '../../../services/createId';

const {min, max} = STARTER_AFFIRMATION_COUNTS;

const draftRowSchema = z.object({
  id: z.string(),
  text: z.string(),
  isEdited: z.boolean(),
});
export type DraftRow = z.infer<typeof draftRowSchema>;

export const onboardingDraftSchema = z.object({
  focus: z.string(),
  /** The screened focus from which `rows` were drafted. */
  acceptedFocus: z.string(),
  rows: z.array(draftRowSchema),
});
export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;

export const EMPTY_DRAFT: OnboardingDraft = {
  focus: '',
  acceptedFocus: '',
  rows: [],
};

export const starterRowsSchema = z
  .array(
    draftRowSchema.refine(
      ({text}) => affirmationTextSchema.safeParse(text).success,
      `Keep each affirmation to ${AFFIRMATION_LIMITS.max} characters.`,
    ),
  )
  .min(min, `Write at least ${min} affirmations to begin.`)
  .max(max, `Begin with ${max} affirmations or fewer.`);

export function createDraftRow(text: string): DraftRow {
  return {id: createId(), text, isEdited: false};
}

export function getFilledRows(rows: DraftRow[]): DraftRow[] {
  return rows.filter(({text}) => text.trim() !== '');
}

/** Replaces the rows drafted for an earlier focus, and keeps those that the user wrote or edited. */
export function replaceDraftedRows(
  rows: DraftRow[],
  draftedTexts: string[],
): DraftRow[] {
  const editedRows = getFilledRows(rows).filter(({isEdited}) => isEdited);
  return [...editedRows, ...draftedTexts.map(createDraftRow)].slice(0, max);
}
