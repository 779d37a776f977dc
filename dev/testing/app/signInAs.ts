import {signInWithPlatform} from '../../../src/services/account/signInWithPlatform';
import type {TestServices} from './createTestServices';

/** Makes `uid`, linked to Apple, the current user of Firebase Auth. Call it before `serveFunctions`. */
export async function signInAs(services: TestServices, uid: string) {
  // One body answers both the token exchange and the user lookup.
  const body = JSON.stringify({
    idToken: 'id-token',
    refreshToken: 'refresh-token',
    expiresIn: '3600',
    localId: uid,
    users: [{localId: uid, providerUserInfo: [{providerId: 'apple.com'}]}],
  });
  jest.mocked(fetch).mockImplementation(async () => new Response(body));
  await signInWithPlatform(services);
}
