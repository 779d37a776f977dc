import {dialogueStateSchema, guideMemorySchema} from './state';
import {takeTurn, type TurnResult} from './takeTurn';
import type {Dialogue} from './Turn';

/** Sends `messages` in turn to a new conversation. Without `memory`, the account is new too. */
export async function runConversation(
  messages: readonly string[],
  overrides: Partial<Omit<Dialogue, 'state'>> = {},
): Promise<TurnResult[]> {
  const initialDialogue: Dialogue = {
    conversationId: 'conversation',
    seed: messages[0],
    focus: null,
    state: dialogueStateSchema.parse({}),
    memory: guideMemorySchema.parse({}),
    ...overrides,
  };
  const results: TurnResult[] = [];
  for (const text of messages) {
    results.push(
      await takeTurn(results.at(-1)?.dialogue ?? initialDialogue, text),
    );
  }
  return results;
}
