import {requestCodeContract, verifyCodeContract} from '@sotto/domain/auth';

import {createPublicCallable} from '../platform/createCallable';
import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';
import {requestCode} from './requestCode';
import {verifyCode} from './verifyCode';

export function createAuthFunctions(services: ServerServices): FunctionMap {
  return {
    requestCode: createPublicCallable(
      services,
      requestCodeContract,
      requestCode,
    ),
    verifyCode: createPublicCallable(services, verifyCodeContract, verifyCode),
  };
}
