import {deleteAccountContract} from '@sotto/domain/account';

import {createSignedInCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';
import {deleteAccount} from './deleteAccount';
import {finishAccountDeletions} from './finishAccountDeletions';

export function createAccountFunctions(services: ServerServices): FunctionMap {
  return {
    deleteAccount: createSignedInCallable(
      services,
      deleteAccountContract,
      deleteAccount,
    ),
    finishAccountDeletions: createSchedule(
      services,
      'every 10 minutes',
      finishAccountDeletions,
    ),
  };
}
