import {CODE_LIFETIME_MIN} from '@sotto/domain/auth';
import {AppError} from '@sotto/domain/errors';

import type {Mailer} from '../mail/Mailer';
import {logError} from '../platform/logError';

export async function sendCodeMail(
  mailer: Mailer,
  email: string,
  code: string,
): Promise<void> {
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Sotto code`,
      text: [
        `Your Sotto sign-in code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME_MIN} minutes. Please don’t share it with anyone.`,
        'If you didn’t ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (error) {
    logError('sendMail failed', error);
    throw new AppError('mail-failed', 'The sign-in mail was not sent');
  }
}
