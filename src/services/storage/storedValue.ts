import {AppError} from '@sotto/domain/errors';
import {z} from 'zod';

import type {KeyValueStorage} from '../../device/storage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

/** Never rejects. A missing or unreadable value gives null, so it cannot block a screen. */
export async function readStoredValue<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  try {
    const json = await storage.getItem(key);
    return json === null
      ? null
      : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}

/** Reports any failure as a full disk, the one cause that the user can remove. */
export async function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify({formatVersion: FORMAT_VERSION, value});
  try {
    await storage.setItem(key, json);
  } catch {
    throw new AppError('disk-full', `Cannot write key=${key}`);
  }
}
