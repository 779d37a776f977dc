import type {Attachments} from '@sotto/domain/guide';

import type {UserMessage} from './reading/UserMessage';
import type {DialogueState, GuideMemory} from './state';

export interface Dialogue {
  conversationId: string;
  /** Constant for an account. It selects the variant with which each list of wording starts. */
  seed: string;
  focus: string | null;
  state: DialogueState;
  memory: GuideMemory;
}

/** A reply under construction, with a private copy of the dialogue that its builders update. */
export interface ReplyDraft extends Dialogue {
  paragraphs: string[][];
  attachments: Attachments;
}

export interface Turn extends ReplyDraft {
  message: UserMessage;
  /** The profile’s focus, read as a message, when `message` asks to work on it. */
  focusMessage: UserMessage | null;
}
