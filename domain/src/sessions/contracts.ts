import {z} from 'zod';

import {emptySchema, idSchema} from '../schemas';
import {scriptSchema} from '../scripts';
import {voiceIdSchema} from '../voices';
import {ratingSchema} from './session';

const sessionIdSchema = z.object({sessionId: idSchema});

export const updateDraftContract = {
  name: 'updateDraft',
  requestSchema: sessionIdSchema.extend({
    /** The generation that was edited. Edits of an earlier one are ignored. */
    generationId: idSchema,
    script: scriptSchema,
    voiceId: voiceIdSchema.optional(),
  }),
  responseSchema: emptySchema,
};

/** Approves a draft, or retries a failed session. */
export const approveSessionContract = {
  name: 'approveSession',
  requestSchema: sessionIdSchema.extend({
    script: scriptSchema,
    /** The session's attemptNumber plus 1. A repeated value debits nothing. */
    attemptNumber: z.number().int().positive(),
    /** True once the user has answered the check-in for a `confirm` verdict. */
    isConfirmed: z.boolean().default(false),
  }),
  responseSchema: emptySchema,
};

/** Creates an editable draft from a session and leaves the original unchanged. */
export const copySessionContract = {
  name: 'copySession',
  requestSchema: sessionIdSchema.extend({draftId: idSchema}),
  responseSchema: emptySchema,
};

export const rateSessionContract = {
  name: 'rateSession',
  requestSchema: sessionIdSchema.extend({
    ratingBefore: ratingSchema.nullable(),
    ratingAfter: ratingSchema.nullable(),
  }),
  responseSchema: emptySchema,
};

export const deleteSessionContract = {
  name: 'deleteSession',
  requestSchema: sessionIdSchema,
  responseSchema: emptySchema,
};
