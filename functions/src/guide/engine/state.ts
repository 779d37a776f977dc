import {proposalSchema} from '@sotto/domain/guide';
import {modalitySchema} from '@sotto/domain/scripts';
import {themeIdSchema} from '@sotto/domain/themes';
import {z} from 'zod';

/** In the order in which the guide asks about them. */
export const STAGES = [
  'issue',
  'example',
  'feeling',
  'belief',
  'origin',
  'protection',
  'aspiration',
] as const;
const stageSchema = z.enum(STAGES);
export type Stage = z.infer<typeof stageSchema>;

const originSchema = z.object({
  quote: z.string().nullable(),
  /** Completes "It goes back to…". */
  period: z.string().nullable(),
});
export type Origin = z.infer<typeof originSchema>;

/** What the guide knows about the issue under discussion. */
export const topicSchema = z.object({
  /** Selects the questions. */
  track: z
    .enum(['pattern', 'setback', 'upcoming', 'grief', 'celebration'])
    .default('pattern'),
  turnCount: z.number().default(0),
  themeWeights: z.partialRecord(themeIdSchema, z.number()).default(() => ({})),
  /** One entry for each question, so a stage can occur twice. */
  askedStages: z.array(stageSchema).default(() => []),
  /** Answered or skipped. */
  closedStages: z.array(stageSchema).default(() => []),
  /** A key of SITUATIONS. */
  situationId: z.string().nullable().default(null),
  issue: z.string().nullable().default(null),
  /** `issue` in the second person, when it is safe to say back. */
  issueMirror: z.string().nullable().default(null),
  /** Completes "This is about…", for an issue that cannot be said back. */
  issueSummary: z.string().nullable().default(null),
  /** When the example took place. Completes "Thinking back to…". */
  occasion: z.string().nullable().default(null),
  feeling: z.string().nullable().default(null),
  /** In the user's words. */
  belief: z.string().nullable().default(null),
  /** Completes "Underneath is…", for a belief that cannot be quoted. */
  beliefSummary: z.string().nullable().default(null),
  hasSelfJudgment: z.boolean().default(false),
  origin: originSchema.nullable().default(null),
  /** The recalled origin is not copied here, so that deleting its conversation removes it. */
  hasRecalledOrigin: z.boolean().default(false),
  /** Completes "It has been trying to…". */
  protection: z.string().nullable().default(null),
  /** Completes "I want to…". */
  goal: z.string().nullable().default(null),
  /** The aspiration as the user put it, when it cannot be reworded as `goal`. */
  goalQuote: z.string().nullable().default(null),
  isConcluded: z.boolean().default(false),
});
export type Topic = z.infer<typeof topicSchema>;

const sessionChoicesSchema = proposalSchema
  .pick({
    modality: true,
    style: true,
    lengthMin: true,
    voiceId: true,
    musicId: true,
  })
  .partial();
export type SessionChoices = z.infer<typeof sessionChoicesSchema>;

const promptSchema = z.enum([
  ...STAGES,
  'priority',
  'offer',
  'choice',
  'alternative',
  'invitation',
  'sessionTopic',
  'technique',
  'techniqueResult',
  'mantra',
  'listening',
  'open',
]);

/** What kinds of message the user has sent. */
export const historySchema = z.object({
  lastKind: z.string().nullable().default(null),
  lastStage: stageSchema.nullable().default(null),
  hasRequest: z.boolean().default(false),
});
export type History = z.infer<typeof historySchema>;

/** A stored conversation can have the prompt "story", whose questions ask about a feeling. */
function migratePrompt(storedPrompt: unknown): unknown {
  return storedPrompt === 'story' ? 'feeling' : storedPrompt;
}

/** One conversation. Parsing `{}` gives the initial state. */
export const dialogueStateSchema = z.object({
  /** What the next message is expected to answer. */
  prompt: z.preprocess(migratePrompt, promptSchema).default('issue'),
  topic: topicSchema.prefault({}),
  history: historySchema.prefault({}),
  /** Both `asked` and `concerned` await the answer to a check-in, which `concerned` repeats if it is ignored. */
  safetyStatus: z
    .enum(['clear', 'asked', 'concerned', 'crisis', 'danger'])
    .default('clear'),
  /** Consecutive messages that declined to answer. */
  missCount: z.number().default(0),
  sessionChoices: sessionChoicesSchema.default(() => ({})),
  /** The modality that the user last asked about, to which "let's try it" refers. */
  discussedModality: modalitySchema.nullable().default(null),
  /** The guide proposes one of these only on request. */
  rejectedModalities: z.array(modalitySchema).default(() => []),
  /** The open proposal. */
  proposal: proposalSchema.nullable().default(null),
  technique: z
    .object({id: z.string(), stepIndex: z.number()})
    .nullable()
    .default(null),
  taughtTechniqueIds: z.array(z.string()).default(() => []),
  usedPoolKeys: z.array(z.string()).default(() => []),
  replyHashes: z.array(z.string()).default(() => []),
});
export type DialogueState = z.infer<typeof dialogueStateSchema>;

const noteSchema = z.object({
  conversationId: z.string(),
  /** Best first. */
  themeIds: z.array(themeIdSchema),
});

/** One account, across conversations. Lists are newest first. Parsing `{}` gives an empty memory. */
export const guideMemorySchema = z.object({
  /** By pool key: how many variants of each list of wording the account has seen. */
  poolUseCounts: z.record(z.string(), z.number()).default(() => ({})),
  topics: z.array(noteSchema).default(() => []),
  origins: z.array(noteSchema.extend(originSchema.shape)).default(() => []),
});
export type GuideMemory = z.infer<typeof guideMemorySchema>;

export function isStage(value: string): value is Stage {
  return stageSchema.safeParse(value).success;
}
