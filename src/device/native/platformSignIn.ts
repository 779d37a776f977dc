import {Platform} from 'react-native';

import type {PlatformSignIn} from '../platformSignIn';
import {
  NativeAppleButton,
  requestAppleToken,
  revokeAppleTokens,
} from './appleSignIn';
import {requestGoogleToken} from './googleSignIn';

export function createNativePlatformSignIn(): PlatformSignIn {
  const isApple = Platform.OS === 'ios';
  return {
    providerId: isApple ? 'apple.com' : 'google.com',
    AppleButton: NativeAppleButton,
    requestIdentityToken: isApple ? requestAppleToken : requestGoogleToken,
    revokeAppleTokens,
  };
}
