import {getUserPath} from '@sotto/domain/paths';
import {
  type Affirmation,
  focusSchema,
  MAX_WIDGET_AFFIRMATION_COUNT,
} from '@sotto/domain/profile';
import type {LocalDate} from '@sotto/domain/schemas';
import {doc, serverTimestamp} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';
import {createAffirmationBatch} from './affirmationWrites';
import {getDeviceTimezone} from './getDeviceTimezone';

interface OnboardingAnswers {
  birthDate: LocalDate;
  focus: string;
  affirmations: Pick<Affirmation, 'text'>[];
}

/** Writes the profile and the starter affirmations atomically. */
export function createProfile(
  scope: AccountScope,
  {birthDate, focus, affirmations}: OnboardingAnswers,
): Promise<void> {
  const batch = createAffirmationBatch(
    scope,
    affirmations.map(({text}, order) => ({
      // firestore.rules counts the starter affirmations by these ids.
      id: `starter-${order}`,
      text,
      order,
      showInWidget: order < MAX_WIDGET_AFFIRMATION_COUNT,
    })),
  );
  batch.set(doc(scope.firebase.firestore, getUserPath(scope.uid)), {
    birthDate,
    focus: focusSchema.parse(focus),
    timezone: getDeviceTimezone(scope.clock),
    reminderTime: null,
    reflectionReminderTime: null,
    createdAt: serverTimestamp(),
  });
  return sendRequest(scope, () => batch.commit());
}
