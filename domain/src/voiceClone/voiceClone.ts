import {z} from 'zod';

import {idSchema, timestampSchema} from '../schemas';

export const PROMPT_COUNT = 3;
export const PROMPT_DURATION_SEC = 20;
export const MAX_RECORDING_BYTE_COUNT = 2 * 1024 * 1024;

/** users/{uid}/state/voiceClone. A working clone stays `ready` while a resubmission is pending or has failed. */
export const voiceCloneSchema = z.object({
  cloneStatus: z.enum(['pending', 'ready', 'failed']),
});

const cloneFailureSchema = z.object({
  reason: z.enum([
    'silent',
    'clipped',
    'wrong-words',
    'consent-missing',
    'corrupt',
    'too-long',
    'interrupted',
  ]),
  /** The recording to redo. Null for `interrupted`, which is a fault of the server. */
  promptIndex: z.number().int().nullable(),
});
export type CloneFailure = z.infer<typeof cloneFailureSchema>;

/** The same document, with what setup needs. */
export const cloneStateSchema = voiceCloneSchema.extend({
  latestSubmission: z.object({
    submissionId: idSchema,
    isPending: z.boolean(),
    failure: cloneFailureSchema.nullable(),
  }),
  /** The submission that the working clone was made from. */
  enrollment: z
    .object({
      submissionId: idSchema,
      previewPath: z.string(),
      enrolledAt: timestampSchema,
    })
    .nullable()
    .default(null),
});
export type CloneState = z.infer<typeof cloneStateSchema>;
export type CloneEnrollment = NonNullable<CloneState['enrollment']>;

/** users/{uid}/private/voiceProfile */
export const voiceProfileSchema = z.object({serializedProfile: z.string()});
