import {AppError} from '@sotto/domain/errors';
import {
  completeProgramDayContract,
  saveReflectionContract,
} from '@sotto/domain/practice';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import type {QueuedItem} from './practiceQueue';

export async function sendQueuedItem(
  scope: AccountScope,
  item: QueuedItem,
): Promise<void> {
  const {auth} = scope.firebase;
  await auth.authStateReady();
  // A flush can outlast a sign-out, and must not write into the next account.
  if (auth.currentUser?.uid !== scope.uid) {
    throw new AppError('unauthenticated', `uid=${scope.uid} is not signed in`);
  }
  if (item.kind === 'reflection') {
    await callFunction(scope, saveReflectionContract, item);
  } else {
    await callFunction(scope, completeProgramDayContract, item);
  }
}
