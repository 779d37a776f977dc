import appConfig from '../../../app.config.json';
import type {IdentityToken} from '../platformSignIn';

export async function requestGoogleToken(): Promise<IdentityToken | null> {
  // The library throws on import where it is not linked, and iOS does not link it.
  const {GoogleSignin} =
    await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure({webClientId: appConfig.googleWebClientId});
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Firebase keeps the session. Ending Google's makes the next sign-in offer every account.
  await GoogleSignin.signOut();
  if (response.data.idToken === null) {
    throw new Error(
      'Google returned no idToken. Check googleWebClientId in app.config.json',
    );
  }
  return {idToken: response.data.idToken};
}
