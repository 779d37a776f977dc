import {z} from 'zod';

import {emptySchema, idSchema} from '../schemas';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_MIN = 10;
export const CODE_RESEND_DELAY_SEC = 30;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = `Enter the ${CODE_DIGIT_COUNT} digits from the email.`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .length(CODE_DIGIT_COUNT, CODE_MESSAGE)
  .regex(/^\d+$/, CODE_MESSAGE);

export const requestCodeContract = {
  name: 'requestCode',
  requestSchema: z.object({email: emailSchema}),
  responseSchema: emptySchema,
};

export const verifyCodeContract = {
  name: 'verifyCode',
  requestSchema: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    /** Lets the caller that used the code repeat a call whose response was lost. */
    requestId: idSchema.optional(),
  }),
  responseSchema: z.object({token: z.string()}),
};
