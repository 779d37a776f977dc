import {verifyCodeContract} from '@sotto/domain/auth';
import type {CallableRequest} from '@sotto/domain/schemas';
import {signInWithCustomToken} from 'firebase/auth';

import type {DeviceServices} from '../../device/DeviceServices';
import {callFunction} from '../server/callFunction';
import {sendRequest} from '../server/sendRequest';

export async function signInWithCode(
  services: DeviceServices,
  request: CallableRequest<typeof verifyCodeContract>,
): Promise<void> {
  const {token} = await callFunction(services, verifyCodeContract, request);
  await sendRequest(services, () =>
    signInWithCustomToken(services.firebase.auth, token),
  );
}
