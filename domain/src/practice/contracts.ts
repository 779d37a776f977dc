import {z} from 'zod';
import {focusSchema} from '../profile';
import {emptySchema, idSchema, localDateSchema} from '../schemas';
import {dayNumberSchema, programDayKeySchema} from './program';
import {reflectionSchema} from './reflection';

/** Replaces any earlier enrollment. A repeated `enrollmentId` changes nothing. */
export const startProgramContract = {
  name: 'startProgram',
  requestSchema: z.object({
    enrollmentId: idSchema,
    focus: focusSchema,
    /** True once the user has answered the check-in for a `confirm` verdict. */
    isConfirmed: z.boolean().default(false),
  }),
  responseSchema: emptySchema,
};

/** Gives the session of the day's week. If the week has none, drafts it. */
export const draftProgramSessionContract = {
  name: 'draftProgramSession',
  requestSchema: z.object({dayNumber: dayNumberSchema}),
  responseSchema: z.object({sessionId: idSchema, isDraft: z.boolean()}),
};

export const taskCompletionSchema = z.object({
  date: localDateSchema,
  programDay: programDayKeySchema,
});
export type TaskCompletion = z.infer<typeof taskCompletionSchema>;

export const completeProgramDayContract = {
  name: 'completeProgramDay',
  requestSchema: taskCompletionSchema,
  responseSchema: emptySchema,
};

/** Creates or edits a reflection. One that answers a reflect day also completes that day. */
export const saveReflectionContract = {
  name: 'saveReflection',
  requestSchema: reflectionSchema,
  responseSchema: emptySchema,
};
