import {z} from 'zod';

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A calendar date as YYYY-MM-DD, in the user's time zone. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();

/** Safe as one segment of a Firestore or file path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** A token or an id that a store or a push service issued: printable ASCII. */
export const tokenSchema = z.string().regex(/^[ -~]+$/);

interface FirestoreTimestamp {
  toMillis(): number;
}

/** Reads a Firestore Timestamp from either SDK. Write such a field as a Date. */
export const timestampSchema = z
  .custom<FirestoreTimestamp>(
    value => typeof value === 'object' && value !== null && 'toMillis' in value,
  )
  .transform((timestamp): EpochMs => timestamp.toMillis());
