export const PROVIDER_EMAIL = 'phone-owner@sotto.example';

/** The Auth emulator accepts a token's claims as plain JSON. */
export const PROVIDER_ID_TOKEN = JSON.stringify({
  sub: 'phone-owner',
  email: PROVIDER_EMAIL,
  email_verified: true,
});
