import {z} from 'zod';

import {createTextSchema, idSchema} from '../schemas';

export const AFFIRMATION_LIMITS = {min: 1, max: 140};
export const MAX_WIDGET_AFFIRMATION_COUNT = 5;

export const affirmationTextSchema = createTextSchema(AFFIRMATION_LIMITS);

/** users/{uid}/affirmations/{id} */
export const affirmationSchema = z.object({
  id: idSchema,
  text: z.string(),
  showInWidget: z.boolean(),
  order: z.number().int(),
});
export type Affirmation = z.infer<typeof affirmationSchema>;
