import {validateReceiptContract} from '@sotto/domain/entitlement';

import {createCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';
import {countUserCall} from '../platform/userRateLimits';
import {refreshEntitlements} from './refreshEntitlements';
import {validateReceipt} from './validateReceipt';

export function createBillingFunctions(services: ServerServices): FunctionMap {
  return {
    validateReceipt: createCallable(
      services,
      validateReceiptContract,
      async (context, request) => {
        await countUserCall(context, 'receipt');
        return validateReceipt(context, request);
      },
    ),
    refreshEntitlements: createSchedule(
      services,
      'every 5 minutes',
      refreshEntitlements,
    ),
  };
}
