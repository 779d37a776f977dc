export const ERROR_CODES = [
  // Any call
  'unauthenticated',
  'permission-denied',
  'invalid-input',
  'not-found',
  'rate-limited',
  'contention',
  'offline',
  'timeout',
  'internal',

  // Account
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'mail-failed',
  'platform-sign-in-failed',
  'profile-required',
  'account-deleted',

  // Membership and credits
  'membership-required',
  'insufficient-credits',
  'store-unavailable',
  'payment-failed',
  'receipt-invalid',
  'receipt-owned-by-other-account',
  'nothing-to-restore',

  // Scripts and sessions
  'content-refused',
  'confirmation-required',
  'line-unspeakable',
  'script-too-long',
  'session-not-editable',
  'voice-not-allowed',

  // Downloads and playback
  'download-interrupted',
  'download-corrupt',
  'disk-full',
  'playback-failed',

  // Recording
  'microphone-denied',
  'recording-failed',
  'recording-too-large',
  'transcriber-unavailable',
  'transcription-failed',

  // Guide
  'proposal-closed',

  // Daily practice
  'program-not-started',
  'program-day-locked',
  'program-render-limit',
  'date-out-of-range',
  'capsule-sealed',
  'capsule-key-unavailable',
  'capsule-corrupt',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
