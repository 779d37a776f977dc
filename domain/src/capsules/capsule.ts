import {z} from 'zod';

import {getUserPath} from '../paths';
import {createTextSchema, idSchema, localDateSchema} from '../schemas';

export const CAPSULE_COLLECTION = 'capsules';
export const CAPSULE_TITLE_LIMITS = {min: 1, max: 80};
export const CAPSULE_BODY_LIMITS = {min: 1, max: 10_000};

export const capsuleTitleSchema = createTextSchema(CAPSULE_TITLE_LIMITS);
export const capsuleBodySchema = createTextSchema(CAPSULE_BODY_LIMITS);

/** A capsule moves through these in order and never back. */
const STATUSES = ['sealed', 'delivered', 'opened'] as const;

/** users/{uid}/capsules/{id} */
export const capsuleSchema = z.object({
  id: idSchema,
  title: z.string(),
  sealedOn: localDateSchema,
  deliverOn: localDateSchema,
  status: z.enum(STATUSES),
});
export type Capsule = z.infer<typeof capsuleSchema>;

/** The latest version of each capsule, earliest `deliverOn` first. */
export function mergeCapsules(...lists: (readonly Capsule[])[]): Capsule[] {
  const versions = lists
    .flat()
    .sort(
      (first, second) =>
        STATUSES.indexOf(first.status) - STATUSES.indexOf(second.status),
    );
  const latestVersions = new Map(
    versions.map(version => [version.id, version]),
  );
  return [...latestVersions.values()].sort(
    (first, second) =>
      Date.parse(first.deliverOn) - Date.parse(second.deliverOn),
  );
}

export function getCapsulesPath(uid: string): string {
  return getUserPath(uid, CAPSULE_COLLECTION);
}

export function getCapsulePath(uid: string, capsuleId: string): string {
  return getUserPath(uid, CAPSULE_COLLECTION, capsuleId);
}

export function getCapsuleBodyPath(uid: string, capsuleId: string): string {
  return getUserPath(uid, 'capsuleBodies', capsuleId);
}
