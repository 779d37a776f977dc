import type {ErrorCode, ErrorDetails} from '@sotto/domain/errors';

import {formatCount} from '../format/formatCount';
import {convertToAppError} from './convertToAppError';

function formatRetryDelay(retryAfterSec = 60): string {
  if (retryAfterSec < 60) {
    return formatCount(retryAfterSec, 'second');
  }
  if (retryAfterSec <= 3600) {
    return formatCount(Math.ceil(retryAfterSec / 60), 'minute');
  }
  return formatCount(Math.ceil(retryAfterSec / 3600), 'hour');
}

function formatLineName({lineIndex}: ErrorDetails): string {
  return lineIndex === undefined ? 'this' : `line ${lineIndex + 1}`;
}

const MESSAGES: Record<
  ErrorCode,
  string | ((details: ErrorDetails) => string)
> = {
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  'permission-denied': 'Your account isn’t allowed to do that.',
  'invalid-input': 'Something you entered isn’t valid. Check it and try again.',
  'not-found': 'We couldn’t find that. It may have been deleted.',
  'rate-limited': details =>
    `That’s a lot in a short time. Try again in ${formatRetryDelay(details.retryAfterSec)}.`,
  contention: 'Sotto was busy for a moment. Try again.',
  offline: 'You’re offline. Reconnect and try again.',
  timeout: 'We couldn’t reach Sotto. Check your connection and try again.',
  internal: 'Something went wrong on our side. Give it a moment, then retry.',

  'code-incorrect': ({remainingAttemptCount = 0}) =>
    `That code isn’t right. You have ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`,
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-attempts-exceeded': 'Too many wrong tries. Ask for a new code.',
  'mail-failed': 'We couldn’t send the email. Check the address and try again.',
  'platform-sign-in-failed':
    'That sign-in didn’t go through. Try again, or use your email.',
  'profile-required': 'Finish setting up your account first.',
  'account-deleted': 'This account has been deleted.',

  'membership-required': 'This is part of the membership.',
  'insufficient-credits': ({creditCost = 1}) =>
    `This costs ${formatCount(creditCost, 'credit')}, which is more than you have.`,
  'store-unavailable': 'We can’t reach the store right now. Try again later.',
  'payment-failed':
    'The payment didn’t go through. Check your payment method in the store.',
  'receipt-invalid': 'The store couldn’t confirm that purchase.',
  'receipt-owned-by-other-account':
    'That membership belongs to another Sotto account. Sign in to that account to use it.',
  'nothing-to-restore': 'The store has no Sotto purchase to restore.',

  'content-refused': details =>
    `Sotto can’t use ${formatLineName(details)} as it’s written. Try other words.`,
  'confirmation-required': details =>
    `Take another look at ${formatLineName(details)} before you continue.`,
  'line-unspeakable': details =>
    `Our voices can’t say ${formatLineName(details)}. Write it in English words, or delete it.`,
  'script-too-long':
    'This script is too long for the session. Shorten or delete some lines.',
  'session-not-editable':
    'This script has already been approved. Edit it as a new draft.',
  'voice-not-allowed':
    'Your own voice is for subliminals only, once it’s ready. Choose another voice.',

  'download-interrupted':
    'The download was interrupted. Check your connection and try again.',
  'download-corrupt': 'The download arrived damaged. Try again.',
  'disk-full': 'Your phone is out of space. Free some up and try again.',
  'playback-failed': 'This audio couldn’t be played. Try again.',

  'microphone-denied':
    'Sotto can’t use the microphone. You can allow it in your phone’s settings.',
  'recording-failed': 'The recording didn’t work. Try again.',
  'recording-too-large':
    'That recording is too large. Keep it under 30 seconds.',
  'transcriber-unavailable':
    'This phone can’t turn speech into text on its own, so type your message instead.',
  'transcription-failed': 'We didn’t catch that. Try again, or type it.',

  'proposal-closed':
    'That proposal is no longer open. Ask the guide for a new one.',

  'program-not-started': 'Start your program first.',
  'program-day-locked': 'That day hasn’t opened yet.',
  'program-render-limit':
    'Your program includes two new sessions in any seven days. Try this one in a few days.',
  'date-out-of-range':
    'That date can’t be used. Choose another, and check your phone’s clock.',
  'capsule-sealed':
    'This letter is still sealed. It opens at 9:00 AM on its day.',
  'capsule-key-unavailable':
    'We couldn’t unlock your letters just now. They’re unchanged. Try again later.',
  'capsule-corrupt':
    'This letter didn’t pass its integrity check, so it can’t be shown.',
};

export function getErrorMessage(error: unknown): string {
  const {code, details} = convertToAppError(error);
  const message = MESSAGES[code];
  return typeof message === 'string' ? message : message(details);
}
