import {
  deleteCapsuleContract,
  getCapsuleKeyContract,
  openCapsuleContract,
  sealCapsuleContract,
} from '@sotto/domain/capsules';
import {registerPushDeviceContract} from '@sotto/domain/notifications';
import {getUserPath} from '@sotto/domain/paths';
import {onDocumentUpdated} from 'firebase-functions/v2/firestore';

import {createCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {DEFAULT_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {deleteCapsule} from './deleteCapsule';
import {deliverCapsules} from './deliverCapsules';
import {getCapsuleKey} from './getCapsuleKey';
import {openCapsule} from './openCapsule';
import {registerPushDevice} from './pushDevices';
import {rescheduleCapsules} from './rescheduleCapsules';
import {sealCapsule} from './sealCapsule';

export function createCapsuleFunctions(services: ServerServices): FunctionMap {
  return {
    getCapsuleKey: createCallable(services, getCapsuleKeyContract, ({uid}) =>
      getCapsuleKey(uid, services.secrets.getCapsuleMasterKeys()),
    ),
    sealCapsule: createCallable(services, sealCapsuleContract, sealCapsule),
    openCapsule: createCallable(services, openCapsuleContract, openCapsule),
    deleteCapsule: createCallable(
      services,
      deleteCapsuleContract,
      deleteCapsule,
    ),
    registerPushDevice: createCallable(
      services,
      registerPushDeviceContract,
      registerPushDevice,
    ),
    // Every UTC offset is a multiple of 15 minutes, so a run starts at 09:00 in each zone.
    deliverCapsules: createSchedule(services, '*/5 * * * *', deliverCapsules),
    rescheduleCapsules: onDocumentUpdated(
      {...DEFAULT_RUNTIME, document: getUserPath('{uid}'), retry: true},
      async ({data, params}) => {
        if (data?.before.get('timezone') !== data?.after.get('timezone')) {
          await rescheduleCapsules(params.uid);
        }
      },
    ),
  };
}
