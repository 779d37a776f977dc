import {z} from 'zod';

import type {KeyValueStorage} from '../../device/storage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

/** Sign-out removes every key that starts with `getAccountKey(uid, '')`. */
export function getAccountKey(uid: string, name: string): string {
  return `account:${uid}:${name}`;
}

/** A missing key gives null. */
export async function readStoredValue<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const json = await storage.getItem(key);
  return json === null
    ? null
    : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(
    key,
    JSON.stringify({formatVersion: FORMAT_VERSION, value}),
  );
}
