import {type Auth, signInWithCustomToken} from 'firebase/auth';

import {callDevAction} from './callDevAction';

export async function signInAsTestLogin(
  launcherUrl: string,
  auth: Auth,
  loginName: string,
): Promise<void> {
  const token = await callDevAction<string>(launcherUrl, 'createLoginToken', {
    loginName,
  });
  await signInWithCustomToken(auth, token);
}
