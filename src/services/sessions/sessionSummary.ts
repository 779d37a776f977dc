import {sessionSchema} from '@sotto/domain/sessions';
import {z} from 'zod';

/** What a list row and the Player need, small enough to keep in the store. */
export const sessionSummarySchema = sessionSchema.pick({
  id: true,
  title: true,
  modality: true,
  voiceId: true,
  musicId: true,
  lengthMin: true,
  status: true,
  renderProgress: true,
  audioPath: true,
  durationSec: true,
  creditCost: true,
  ratingBefore: true,
  ratingAfter: true,
  createdAt: true,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
export type SessionTitle = Pick<SessionSummary, 'id' | 'title'>;

const parsedSummarySchema = sessionSummarySchema.extend({
  createdAt: z.number(),
});

/** Drops the extra fields of a whole session. */
export function summarizeSession(session: SessionSummary): SessionSummary {
  return parsedSummarySchema.parse(session);
}
