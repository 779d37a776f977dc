import {getAuth} from 'firebase-admin/auth';

import {getTestLoginUid} from '../../seed/getTestLoginUid';
import type {TestLoginName} from '../../seed/testLoginLabels';

export async function createLoginToken({
  loginName,
}: {
  loginName: TestLoginName;
}): Promise<string> {
  return getAuth().createCustomToken(await getTestLoginUid(loginName));
}
