import {z} from 'zod';

import {getUserPath} from '../paths';
import {createTextSchema, idSchema, timestampSchema} from '../schemas';
import {
  scriptSchema,
  scriptTimingSchema,
  sessionFormatSchema,
} from '../scripts';
import {themeIdSchema} from '../themes';
import {voiceIdSchema} from '../voices';

export const INTENTION_LIMITS = {min: 10, max: 500};
export const SESSION_TITLE_LIMITS = {min: 1, max: 80};

export const intentionSchema = createTextSchema(INTENTION_LIMITS);
export const sessionTitleSchema = createTextSchema(SESSION_TITLE_LIMITS);

/** Approval and the start of rendering are one transaction, so no status lies between them. */
const SESSION_STATUSES = ['draft', 'rendering', 'ready', 'failed'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

const sessionSourceSchema = z.enum(['create', 'guide', 'program']);
export type SessionSource = z.infer<typeof sessionSourceSchema>;

export const ratingSchema = z.number().int().min(0).max(10);

/** The list row at users/{uid}/sessions/{id}. */
export const sessionSchema = sessionFormatSchema.extend({
  id: idSchema,
  title: z.string(),
  intention: z.string(),
  themeId: themeIdSchema,
  voiceId: voiceIdSchema,
  musicId: idSchema.nullable(),
  lengthMin: z.number().int(),
  /** False when the script holds authored lines only. */
  isPersonalized: z.boolean(),
  status: z.enum(SESSION_STATUSES),
  /** 0 for a draft. Each approval or retry adds 1. */
  attemptNumber: z.number().int(),
  /** From 0 to 1. */
  renderProgress: z.number(),
  audioPath: z.string().nullable(),
  durationSec: z.number().nullable(),
  creditCost: z.number().int(),
  source: sessionSourceSchema,
  /** Tapping only: the 0 to 10 ratings of the latest listen. */
  ratingBefore: ratingSchema.nullable(),
  ratingAfter: ratingSchema.nullable(),
  createdAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** users/{uid}/scripts/{sessionId}, apart from the row so that lists stay small. */
export const sessionScriptSchema = z.object({
  script: scriptSchema,
  timing: scriptTimingSchema.nullable(),
});
export type SessionScript = z.infer<typeof sessionScriptSchema>;

/** The same document, with what editing and regenerating need. */
export const draftScriptSchema = sessionScriptSchema.extend({
  /** The generator's seed. Regenerating changes it, which outdates edits made before. */
  generationId: idSchema,
  /** The authored passages that the generator chose. */
  passageIds: z.array(z.string()),
  /** The user's completion of "I want to…". */
  goal: z.string().nullable(),
  isEdited: z.boolean(),
});
export type DraftScript = z.infer<typeof draftScriptSchema>;

export function getSessionPath(uid: string, sessionId: string): string {
  return getUserPath(uid, 'sessions', sessionId);
}

export function getScriptPath(uid: string, sessionId: string): string {
  return getUserPath(uid, 'scripts', sessionId);
}
