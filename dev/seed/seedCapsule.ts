import {randomUUID} from 'node:crypto';

import {
  type Capsule,
  getCapsuleBodyPath,
  getCapsulePath,
  getDeliveryMs,
} from '@sotto/domain/capsules';
import {getUserPath} from '@sotto/domain/paths';
import {addDays, DAY_MS, getLocalDate} from '@sotto/domain/time';

import {getCapsuleKey} from '../../functions/src/capsules/getCapsuleKey';
import {getReference} from '../../functions/src/platform/documents';
import {encryptBody} from '../../src/services/capsules/bodyCipher';
import {DEV_MASTER_KEYS, getDevNow} from '../functions/createDevServices';

export interface CapsuleSeed {
  id?: string;
  title?: string;
  body?: string;
  status?: Capsule['status'];
  /** Days from today. Negative in the past. */
  sealedDayOffset?: number;
  deliveryDayOffset?: number;
}

/** By default the capsule is sealed today, for tomorrow. */
export async function seedCapsule(
  uid: string,
  {
    id = randomUUID(),
    title = 'For tomorrow',
    body = 'I hope you slept well.',
    status = 'sealed',
    sealedDayOffset = 0,
    deliveryDayOffset = 1,
  }: CapsuleSeed = {},
): Promise<Capsule> {
  const nowMs = await getDevNow();
  const timezone = (await getReference(getUserPath(uid)).get()).get('timezone');
  const today = getLocalDate(nowMs, timezone);
  const sealedOn = addDays(today, sealedDayOffset);
  const deliverOn = addDays(today, deliveryDayOffset);
  const fields = {title, status, sealedOn, deliverOn};
  const key = await getCapsuleKey(uid, DEV_MASTER_KEYS);

  await getReference(getCapsuleBodyPath(uid, id)).set(
    encryptBody(body, id, key),
  );
  await getReference(getCapsulePath(uid, id)).set({
    ...fields,
    createdAt: new Date(nowMs + sealedDayOffset * DAY_MS),
    ...(status === 'sealed' && {
      dueAt: new Date(getDeliveryMs(deliverOn, timezone)),
    }),
  });
  return {id, ...fields};
}
