import {z} from 'zod';

import {createTextSchema, emptySchema, idSchema} from '../schemas';

export const REPORT_COMMENT_LIMITS = {min: 0, max: 500};
export const reportCommentSchema = createTextSchema(REPORT_COMMENT_LIMITS);

export const REPORT_REASONS = [
  'harmful',
  'offensive',
  'irrelevant',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('script'), sessionId: idSchema}),
  z.object({
    kind: z.literal('guideMessage'),
    conversationId: idSchema,
    messageId: idSchema,
  }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportContentContract = {
  name: 'reportContent',
  requestSchema: z.object({
    reportId: idSchema,
    target: reportTargetSchema,
    reason: z.enum(REPORT_REASONS),
    comment: reportCommentSchema,
  }),
  responseSchema: emptySchema,
};
