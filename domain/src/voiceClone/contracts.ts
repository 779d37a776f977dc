import {z} from 'zod';

import {type CallableContract, emptySchema, idSchema} from '../schemas';
import {PROMPT_COUNT} from './voiceClone';

export const submitVoiceCloneContract = {
  name: 'submitVoiceClone',
  requestSchema: z.object({
    submissionId: idSchema,
    /** AAC in MP4, in the order of the prompts. */
    recordingsBase64: z.array(z.string()).length(PROMPT_COUNT),
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const deleteVoiceCloneContract = {
  name: 'deleteVoiceClone',
  requestSchema: z.object({shouldDeleteSessions: z.boolean().default(true)}),
  responseSchema: emptySchema,
} satisfies CallableContract;
