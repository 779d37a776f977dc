import type {ComponentType} from 'react';

export type PlatformProviderId = 'apple.com' | 'google.com';

export interface IdentityToken {
  idToken: string;
  /** Apple only: the value whose SHA-256 is the token's `nonce` claim. */
  rawNonce?: string;
}

export interface RevocationRequest {
  apiKey: string;
  /** The Firebase ID token of the user who is leaving. */
  idToken: string;
}

export interface ProviderButtonProps {
  onPress(): void;
}

/** Apple on iOS, Google on Android. */
export interface PlatformSignIn {
  readonly providerId: PlatformProviderId;
  /** The system's button, since Apple allows only its own logo artwork. */
  AppleButton: ComponentType<ProviderButtonProps>;
  /** Shows the provider's sheet. Gives null when the user cancels. */
  requestIdentityToken(): Promise<IdentityToken | null>;
  /** Shows Apple's sheet, then revokes the tokens that Apple issued to the app. */
  revokeAppleTokens(
    request: RevocationRequest,
  ): Promise<'revoked' | 'cancelled'>;
}
