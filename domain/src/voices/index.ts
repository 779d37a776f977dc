import {z} from 'zod';

export const STOCK_VOICE_IDS = ['wren', 'maren', 'rowan', 'ellis'] as const;
export const stockVoiceIdSchema = z.enum(STOCK_VOICE_IDS);
export type StockVoiceId = z.infer<typeof stockVoiceIdSchema>;

export const DEFAULT_VOICE_ID: StockVoiceId = 'wren';

/** Always means the caller's own clone, so no request can name another user's. */
export const CLONE_VOICE_ID = 'clone';

export const voiceIdSchema = z.enum([...STOCK_VOICE_IDS, CLONE_VOICE_ID]);
export type VoiceId = z.infer<typeof voiceIdSchema>;

export const VOICE_NAMES: Record<VoiceId, string> = {
  wren: 'Wren',
  maren: 'Maren',
  rowan: 'Rowan',
  ellis: 'Ellis',
  clone: 'Your voice',
};

/** voices/{id} */
export const stockVoiceSchema = z.object({
  id: stockVoiceIdSchema,
  name: z.string(),
  description: z.string(),
  /** The preview. */
  audioPath: z.string(),
  order: z.number(),
});
export type StockVoice = z.infer<typeof stockVoiceSchema>;
