import {validateReceiptContract} from '@sotto/domain/entitlement';

import {createCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';
import {refreshEntitlements} from './refreshEntitlements';
import {validateReceipt} from './validateReceipt';

export function createBillingFunctions(services: ServerServices): FunctionMap {
  return {
    validateReceipt: createCallable(
      services,
      validateReceiptContract,
      validateReceipt,
    ),
    refreshEntitlements: createSchedule(
      services,
      'every 5 minutes',
      refreshEntitlements,
    ),
  };
}
