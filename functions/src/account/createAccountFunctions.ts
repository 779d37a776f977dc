import {deleteAccountContract} from '@sotto/domain/account';
import {getAccountDeletionPath} from '@sotto/domain/paths';
import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import {createSignedInCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {BACKGROUND_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {deleteAccount} from './deleteAccount';
import {eraseAccount} from './eraseAccount';
import {finishAccountDeletions} from './finishAccountDeletions';

export function createAccountFunctions(services: ServerServices): FunctionMap {
  return {
    deleteAccount: createSignedInCallable(
      services,
      deleteAccountContract,
      deleteAccount,
    ),
    eraseAccount: onDocumentCreated(
      {...BACKGROUND_RUNTIME, document: getAccountDeletionPath('{uid}')},
      ({params}) => eraseAccount(params.uid),
    ),
    finishAccountDeletions: createSchedule(
      services,
      'every 10 minutes',
      finishAccountDeletions,
    ),
  };
}
