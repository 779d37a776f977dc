import {z} from 'zod';

import {emptySchema, idSchema, localDateSchema} from '../schemas';
import {capsuleSchema, capsuleTitleSchema} from './capsule';
import {capsuleKeySchema, encryptedBodySchema} from './encryptedBody';

/** The account's first call creates the key. */
export const getCapsuleKeyContract = {
  name: 'getCapsuleKey',
  requestSchema: emptySchema,
  responseSchema: capsuleKeySchema,
};

/** A repeated `capsuleId` changes nothing. */
export const sealCapsuleContract = {
  name: 'sealCapsule',
  requestSchema: z.object({
    capsuleId: idSchema,
    title: capsuleTitleSchema,
    deliverOn: localDateSchema,
    encryptedBody: encryptedBodySchema,
  }),
  responseSchema: capsuleSchema,
};

/** Marks the capsule as opened. Fails with `capsule-sealed` before its delivery time. */
export const openCapsuleContract = {
  name: 'openCapsule',
  requestSchema: z.object({capsuleId: idSchema}),
  responseSchema: encryptedBodySchema,
};

export const deleteCapsuleContract = {
  name: 'deleteCapsule',
  requestSchema: z.object({capsuleId: idSchema}),
  responseSchema: emptySchema,
};
