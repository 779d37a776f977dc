import {createCapsuleNotification} from '@sotto/content/notifications';
import {
  type PushDevice,
  pushDeviceSchema,
  type registerPushDeviceContract,
} from '@sotto/domain/notifications';
import {getPrivatePath} from '@sotto/domain/paths';
import type {CallableResponse} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {ServerContext, UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {logError} from '../platform/logError';
import {runUserTransaction} from '../platform/transactions';

const MAX_DEVICE_COUNT = 10;

/** The most recently registered device is first. */
const deviceListSchema = z.object({devices: z.array(pushDeviceSchema)});

function getDeviceListPath(uid: string): string {
  return getPrivatePath(uid, 'pushDevices');
}

async function readPushDevices(
  uid: string,
  transaction?: Transaction,
): Promise<PushDevice[]> {
  const deviceList = await readDocument(
    getDeviceListPath(uid),
    deviceListSchema,
    transaction,
  );
  return deviceList?.devices ?? [];
}

export async function registerPushDevice(
  {uid}: UserContext,
  device: PushDevice,
): Promise<CallableResponse<typeof registerPushDeviceContract>> {
  await runUserTransaction(uid, async transaction => {
    const devices = await readPushDevices(uid, transaction);
    const otherDevices = devices.filter(({token}) => token !== device.token);
    transaction.set(getReference(getDeviceListPath(uid)), {
      devices: [device, ...otherDevices].slice(0, MAX_DEVICE_COUNT),
    });
  });
  return {};
}

/** Pushes to each device that has no local notification for the capsule. A failed push is not repeated. */
export async function sendCapsulePushes(
  {services, nowMs}: ServerContext,
  uid: string,
  capsuleId: string,
): Promise<void> {
  const notification = createCapsuleNotification(capsuleId, nowMs);
  const devices = await readPushDevices(uid);
  await Promise.all(
    devices
      .filter(device => !device.scheduledCapsuleIds.includes(capsuleId))
      .map(({token}) =>
        services.pushSender
          .sendPush(token, notification)
          .catch(error =>
            logError(`Push failed for capsuleId=${capsuleId}`, error),
          ),
      ),
  );
}
