import {defineString} from 'firebase-functions/params';
import {z} from 'zod';

import type {MasterKey} from './platform/ServerServices';

const MASTER_KEY_PATTERN = /^[\w-]+:[0-9a-f]{64}$/i;

function parseMasterKey(entry: string): MasterKey {
  const [id, keyHex] = entry.split(':');
  return {id, key: Buffer.from(keyHex, 'hex')};
}

const settingsSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  CODE_HASH_KEY: z.string().min(32, 'must have at least 32 characters'),
  CAPSULE_MASTER_KEYS: z
    .string()
    .transform(value => value.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z
          .string()
          .regex(
            MASTER_KEY_PATTERN,
            'must be ID:KEY pairs, each KEY 64 hexadecimal digits',
          ),
      ),
    )
    .transform(entries => entries.map(parseMasterKey)),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Makes `firebase deploy` stop and name any setting that has no value. */
export function declareSettings(): void {
  Object.keys(settingsSchema.shape).forEach(name => defineString(name));
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(
      `Setting ${String(issue.path[0])} is missing or invalid: ${issue.message}`,
    );
  }
  return result.data;
}
