/** Values stored before there is an account. */
export const DEVICE_KEYS = {
  /** An adult's answer to the age gate, kept for the profile. */
  birthDate: 'device:birthDate',
  /** A minor's confirmed answer. Sign-out leaves it. */
  refusedBirthDate: 'device:refusedBirthDate',
  email: 'device:email',
  /** The account whose data is still to be removed from the device. */
  signedOutUid: 'device:signedOutUid',
} as const;
