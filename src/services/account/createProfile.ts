import {STARTER_AFFIRMATION_COUNTS} from '@sotto/domain/account';
import {hasErrorCode} from '@sotto/domain/errors';
import {getUserPath} from '@sotto/domain/paths';
import {
  type Affirmation,
  focusSchema,
  MAX_WIDGET_AFFIRMATION_COUNT,
} from '@sotto/domain/profile';
import type {LocalDate} from '@sotto/domain/schemas';
import {doc, serverTimestamp, type WriteBatch} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {convertToAppError} from '../errors/convertToAppError';
import {sendRequest} from '../server/sendRequest';
import {
  createAffirmationBatch,
  getAffirmationReference,
} from './affirmationWrites';
import {getDeviceTimezone} from './getDeviceTimezone';

interface OnboardingAnswers {
  birthDate: LocalDate;
  focus: string;
  affirmations: Pick<Affirmation, 'text'>[];
}

/** firestore.rules counts the starter affirmations by these ids. */
function getStarterId(order: number): string {
  return `starter-${order}`;
}

function createStarterBatch(
  scope: AccountScope,
  {affirmations}: OnboardingAnswers,
): WriteBatch {
  return createAffirmationBatch(
    scope,
    affirmations.map(({text}, order) => ({
      id: getStarterId(order),
      text,
      order,
      showInWidget: order < MAX_WIDGET_AFFIRMATION_COUNT,
    })),
  );
}

function writeNewProfile(
  scope: AccountScope,
  answers: OnboardingAnswers,
): Promise<void> {
  return createStarterBatch(scope, answers)
    .set(doc(scope.firebase.firestore, getUserPath(scope.uid)), {
      birthDate: answers.birthDate,
      focus: focusSchema.parse(answers.focus),
      timezone: getDeviceTimezone(scope.clock),
      reminderTime: null,
      reflectionReminderTime: null,
      createdAt: serverTimestamp(),
    })
    .commit();
}

function overwriteAnswers(
  scope: AccountScope,
  answers: OnboardingAnswers,
): Promise<void> {
  const batch = createStarterBatch(scope, answers);
  for (
    let order = answers.affirmations.length;
    order < STARTER_AFFIRMATION_COUNTS.max;
    order++
  ) {
    batch.delete(getAffirmationReference(scope, getStarterId(order)));
  }
  return batch
    .update(doc(scope.firebase.firestore, getUserPath(scope.uid)), {
      focus: focusSchema.parse(answers.focus),
    })
    .commit();
}

/** Writes the profile and the starter affirmations atomically. */
export function createProfile(
  scope: AccountScope,
  answers: OnboardingAnswers,
): Promise<void> {
  return sendRequest(scope, () =>
    writeNewProfile(scope, answers).catch(error => {
      // Firestore still delivers an attempt that timed out, and the rules then refuse a second createdAt.
      if (hasErrorCode(convertToAppError(error), 'permission-denied')) {
        return overwriteAnswers(scope, answers);
      }
      throw error;
    }),
  );
}
