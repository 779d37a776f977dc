import {hasErrorCode} from '@sotto/domain/errors';
import type {
  CallableContract,
  CallableRequest,
  CallableResponse,
} from '@sotto/domain/schemas';
import {httpsCallable} from 'firebase/functions';

import {signOutAccount} from '../account/signOutAccount';
import type {RequestScope} from '../AccountScope';
import {sendRequest} from './sendRequest';

/** Signs out when the server reports that the account has been deleted. */
export async function callFunction<Contract extends CallableContract>(
  scope: RequestScope,
  contract: Contract,
  request: CallableRequest<Contract>,
  timeoutMs?: number,
): Promise<CallableResponse<Contract>> {
  const callable = httpsCallable(scope.firebase.functions, contract.name);
  // The SDK encodes an undefined field as null, which an optional field's schema rejects.
  const definedFields: unknown = JSON.parse(JSON.stringify(request));
  try {
    const {data} = await sendRequest(
      scope,
      () => callable(definedFields),
      timeoutMs,
    );
    return contract.responseSchema.parse(data) as CallableResponse<Contract>;
  } catch (error) {
    if (scope.uid !== undefined && hasErrorCode(error, 'account-deleted')) {
      await signOutAccount({...scope, uid: scope.uid});
    }
    throw error;
  }
}
