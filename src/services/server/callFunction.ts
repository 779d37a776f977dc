import type {
  CallableContract,
  CallableRequest,
  CallableResponse,
} from '@sotto/domain/schemas';
import {httpsCallable} from 'firebase/functions';

import type {DeviceServices} from '../../device/DeviceServices';
import {sendRequest} from './sendRequest';

export async function callFunction<Contract extends CallableContract>(
  services: DeviceServices,
  contract: Contract,
  request: CallableRequest<Contract>,
  timeoutMs?: number,
): Promise<CallableResponse<Contract>> {
  const callable = httpsCallable(services.firebase.functions, contract.name);
  // The SDK encodes an undefined field as null, which an optional field's schema rejects.
  const definedFields: unknown = JSON.parse(JSON.stringify(request));
  const {data} = await sendRequest(
    services,
    () => callable(definedFields),
    timeoutMs,
  );
  return contract.responseSchema.parse(data) as CallableResponse<Contract>;
}
