/** Values that belong to the device, and to no account. */
export const DEVICE_KEYS = {
  /** An adult's answer to the age gate, kept for the profile. */
  birthDate: 'device:birthDate',
  /** A minor's confirmed answer. Sign-out leaves it. */
  refusedBirthDate: 'device:refusedBirthDate',
  email: 'device:email',
  /** The account that was signed in when the app last ran. */
  lastUid: 'device:lastUid',
  /** The account whose data is still to be removed from the device. */
  signedOutUid: 'device:signedOutUid',
} as const;
