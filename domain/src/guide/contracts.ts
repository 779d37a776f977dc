import {z} from 'zod';

import {emptySchema, idSchema} from '../schemas';
import {messageTextSchema} from './conversation';

const messageKeySchema = z.object({
  conversationId: idSchema,
  messageId: idSchema,
});
export type MessageKey = z.infer<typeof messageKeySchema>;

/** Stores the message and its reply. A repeated `messageId` changes nothing. */
export const guideTurnContract = {
  name: 'guideTurn',
  requestSchema: messageKeySchema.extend({text: messageTextSchema}),
  responseSchema: z.object({replyId: idSchema}),
};

/** Creates a draft, free of charge. A repeated call returns the same `sessionId`. */
export const approveProposalContract = {
  name: 'approveProposal',
  requestSchema: messageKeySchema,
  responseSchema: z.object({sessionId: idSchema}),
};

export const declineProposalContract = {
  name: 'declineProposal',
  requestSchema: messageKeySchema,
  responseSchema: emptySchema,
};

export const speakReplyContract = {
  name: 'speakReply',
  requestSchema: messageKeySchema,
  responseSchema: z.object({audioPath: z.string()}),
};

/** Also removes what the guide remembers from the conversation. Its id then takes no more messages. */
export const deleteConversationContract = {
  name: 'deleteConversation',
  requestSchema: z.object({conversationId: idSchema}),
  responseSchema: emptySchema,
};
