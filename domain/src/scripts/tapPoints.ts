import {z} from 'zod';

/** In tapping order: the setup point, then the eight points of a round. */
export const TAP_POINTS = [
  'side_of_hand',
  'eyebrow',
  'side_of_eye',
  'under_eye',
  'under_nose',
  'chin',
  'collarbone',
  'under_arm',
  'top_of_head',
] as const;
export const tapPointSchema = z.enum(TAP_POINTS);
export type TapPoint = z.infer<typeof tapPointSchema>;

export const TAP_POINT_LABELS: Record<TapPoint, string> = {
  side_of_hand: 'Side of the hand',
  eyebrow: 'Eyebrow',
  side_of_eye: 'Side of the eye',
  under_eye: 'Under the eye',
  under_nose: 'Under the nose',
  chin: 'Chin',
  collarbone: 'Collarbone',
  under_arm: 'Under the arm',
  top_of_head: 'Top of the head',
};
