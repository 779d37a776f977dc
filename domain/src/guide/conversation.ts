import {z} from 'zod';

import {getUserPath} from '../paths';
import {createTextSchema, idSchema, timestampSchema} from '../schemas';
import {meditationStyleSchema, modalitySchema} from '../scripts';
import {themeIdSchema} from '../themes';
import {stockVoiceIdSchema} from '../voices';

export const MESSAGE_LIMITS = {min: 1, max: 2000};
export const MAX_SPEECH_DURATION_SEC = 60;

export const messageTextSchema = createTextSchema(MESSAGE_LIMITS);

export const proposalSchema = z.object({
  title: z.string(),
  intention: z.string(),
  themeId: themeIdSchema,
  modality: modalitySchema,
  /** Without it, the theme selects the style. `sleep` also gives hypnosis its sleep ending. */
  style: meditationStyleSchema.optional(),
  lengthMin: z.number().int(),
  voiceId: stockVoiceIdSchema,
  musicId: idSchema.nullable(),
  creditCost: z.number().int(),
});
export type Proposal = z.infer<typeof proposalSchema>;

/** What a guide message can carry besides its text. */
const attachmentsSchema = z.object({
  proposal: proposalSchema.optional(),
  mantra: z.string().optional(),
  techniqueStep: z
    .object({name: z.string(), stepNumber: z.number(), stepCount: z.number()})
    .optional(),
  hasCrisisHelp: z.boolean().optional(),
  /** Selects the helplines of the crisis help. Without it, they are the crisis lines. */
  helpTopic: z.enum(['crisis', 'abuse']).optional(),
  suggestions: z.array(z.string()).optional(),
});
export type Attachments = z.infer<typeof attachmentsSchema>;

/** users/{uid}/conversations/{conversationId}/messages/{id} */
export const messageSchema = attachmentsSchema.extend({
  id: z.string(),
  /** Zero-based position in the conversation. */
  index: z.number().int(),
  role: z.enum(['user', 'guide']),
  text: z.string(),
  proposalStatus: z
    .enum(['open', 'approved', 'declined', 'replaced'])
    .optional(),
  /** The draft that approving the proposal created. */
  sessionId: idSchema.optional(),
  /** Set once the reply has been spoken. */
  audioPath: z.string().optional(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** users/{uid}/conversations/{id} */
export const conversationSchema = z.object({
  id: idSchema,
  title: z.string(),
  themeId: themeIdSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

/** users/{uid}/conversationDeletions/{conversationId} */
export const conversationDeletionSchema = z.object({
  uid: z.string(),
  conversationId: idSchema,
});
export type ConversationDeletion = z.infer<typeof conversationDeletionSchema>;

/** users/{uid}/state/guide. A missing document means 0. */
export const guideUsageSchema = z.object({
  countedMessageCount: z.number().int(),
});

export function getConversationPath(
  uid: string,
  conversationId: string,
): string {
  return getUserPath(uid, 'conversations', conversationId);
}

export function getMessagesPath(uid: string, conversationId: string): string {
  return `${getConversationPath(uid, conversationId)}/messages`;
}

export const CONVERSATION_DELETION_COLLECTION = 'conversationDeletions';

/** The record holds no text. It outlives the conversation, so that the id is never used again. */
export function getConversationDeletionPath(
  uid: string,
  conversationId: string,
): string {
  return getUserPath(uid, CONVERSATION_DELETION_COLLECTION, conversationId);
}

/** Derived from the proposal's message, so that a repeated approval finds the same draft. */
export function getProposedSessionId(messageId: string): string {
  return `guide-${messageId}`;
}
