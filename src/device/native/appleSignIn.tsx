import {
  appleAuth,
  AppleButton,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {sizes} from '../../theme';
import type {
  IdentityToken,
  ProviderButtonProps,
  RevocationRequest,
} from '../platformSignIn';

const BUNDLE_ID = 'app.sotto';
const REVOKE_TOKEN_URL =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Gives null when the user cancels. The library generates the nonce and sends Apple its SHA-256. */
async function requestAuthorization(): Promise<AppleRequestResponse | null> {
  try {
    return await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
  } catch (error) {
    if (
      error instanceof Error &&
      'code' in error &&
      error.code === appleAuth.Error.CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export async function requestAppleToken(): Promise<IdentityToken | null> {
  const authorization = await requestAuthorization();
  if (authorization === null) {
    return null;
  }
  if (authorization.identityToken === null) {
    throw new Error('Apple returned no identityToken');
  }
  return {idToken: authorization.identityToken, rawNonce: authorization.nonce};
}

/** Uses Firebase's REST API: iOS gives an authorization code, and the JS SDK revokes only access tokens. */
export async function revokeAppleTokens({
  apiKey,
  idToken,
}: RevocationRequest): Promise<'revoked' | 'cancelled'> {
  const authorization = await requestAuthorization();
  if (authorization === null) {
    return 'cancelled';
  }
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': BUNDLE_ID,
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorization.authorizationCode,
      idToken,
    }),
  });
  if (!response.ok) {
    throw new Error(
      `accounts:revokeToken failed with status=${response.status}`,
    );
  }
  return 'revoked';
}

export function NativeAppleButton({
  onPress,
}: ProviderButtonProps): ReactElement {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={sizes.control / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({button: {height: sizes.control}});
