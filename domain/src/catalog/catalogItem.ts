import {z} from 'zod';

import {idSchema} from '../schemas';
import {modalitySchema, sessionFormatSchema} from '../scripts';

/** What library, reset and live rows share. Editors type these, so optional fields have defaults. */
export const catalogItemSchema = sessionFormatSchema.extend({
  id: idSchema,
  title: z.string().trim().min(1),
  description: z.string().default(''),
  modality: modalitySchema.default('meditation'),
  musicId: idSchema.nullable().default(null),
  audioPath: z.string().regex(/^\w+\/[\w-]+\/files\/[0-9a-f]{64}$/),
  durationSec: z.number().positive(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

/** The document with the script and timing of `audioPath`. Recorded audio has none. */
export function getCatalogScriptPath(audioPath: string): string {
  const [collectionId, rowId, , fileHash] = audioPath.split('/');
  return `${collectionId}/${rowId}/scripts/${fileHash}`;
}
