import {z} from 'zod';
import type {EntitlementStatus} from '../entitlement';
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

/** Writing outlasts a membership, but limited mode does not include it. */
export function canWriteJournal(status: EntitlementStatus): boolean {
  return status !== 'none';
}

/** The latest version of each reflection, newest first. */
export function mergeReflections(
  ...lists: (readonly Reflection[])[]
): Reflection[] {
  const versions = lists
    .flat()
    .sort((first, second) => first.editedAtMs - second.editedAtMs);
  const latestVersions = new Map(
    versions.map(version => [version.id, version]),
  );
  return [...latestVersions.values()].sort(
    (first, second) =>
      Date.parse(second.date) - Date.parse(first.date) ||
      second.editedAtMs - first.editedAtMs,
  );
}

export function getReflectionsPath(uid: string): string {
  return getUserPath(uid, 'reflections');
}
