import {z} from 'zod';
import {getUserPath} from '../paths';
import {createTextSchema, idSchema, localDateSchema} from '../schemas';
import {programDayKeySchema} from './program';

export const ANSWER_LIMITS = {min: 1, max: 2000};
const PROMPT_LIMITS = {min: 1, max: 200};

export const answerSchema = createTextSchema(ANSWER_LIMITS);

/** users/{uid}/reflections/{id} */
export const reflectionSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  prompt: createTextSchema(PROMPT_LIMITS),
  answer: answerSchema,
  /** Null for an evening reflection. */
  programDay: programDayKeySchema.nullable(),
  /** The device's time of the last edit. The version with the greatest value is kept. */
  editedAtMs: z.number().int(),
});
export type Reflection = z.infer<typeof reflectionSchema>;

export function getReflectionsPath(uid: string): string {
  return getUserPath(uid, 'reflections');
}
