import {
  type Capsule,
  capsuleBodySchema,
  sealCapsuleContract,
} from '@sotto/domain/capsules';
import type {LocalDate} from '@sotto/domain/schemas';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import {encryptBody} from './bodyCipher';
import {loadCapsuleKey} from './loadCapsuleKey';

interface CapsuleInput {
  capsuleId: string;
  title: string;
  body: string;
  deliverOn: LocalDate;
}

export async function sealCapsule(
  scope: AccountScope,
  {capsuleId, title, body, deliverOn}: CapsuleInput,
): Promise<Capsule> {
  const key = await loadCapsuleKey(scope);
  return callFunction(scope, sealCapsuleContract, {
    capsuleId,
    title,
    deliverOn,
    encryptedBody: encryptBody(capsuleBodySchema.parse(body), capsuleId, key),
  });
}
