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
  if (item.kind === 'reflection') {
    await callFunction(scope, saveReflectionContract, item);
  } else {
    await callFunction(scope, completeProgramDayContract, item);
  }
}
