import {getPrivatePath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {dialogueStateSchema, guideMemorySchema} from './engine/state';
import {forgetConversation} from './engine/memory';
import type {Dialogue} from './engine/Turn';

const dialogueRecordSchema = z.object({
  dialogueState: dialogueStateSchema.prefault({}),
  messageCount: z.number().default(0),
  /** The id of the message whose proposal is open. */
  openProposalId: z.string().nullable().default(null),
});

export type StoredDialogue = Omit<
  z.infer<typeof dialogueRecordSchema>,
  'dialogueState'
> & {dialogue: Dialogue};

function getMemoryPath(uid: string): string {
  return getPrivatePath(uid, 'guideMemory');
}

function getDialoguePath(uid: string, conversationId: string): string {
  return getPrivatePath(uid, `guideDialogue_${conversationId}`);
}

export function listDialoguePaths(
  uid: string,
  conversationId: string,
): string[] {
  return [getDialoguePath(uid, conversationId), getMemoryPath(uid)];
}

async function readMemory(
  transaction: Transaction,
  uid: string,
): Promise<Dialogue['memory']> {
  const memory = await readDocument(
    getMemoryPath(uid),
    guideMemorySchema,
    transaction,
  );
  return memory ?? guideMemorySchema.parse({});
}

/** Reads two documents, however long the conversation is. */
export async function readDialogue(
  transaction: Transaction,
  {uid, profile}: Pick<UserContext, 'uid' | 'profile'>,
  conversationId: string,
): Promise<StoredDialogue> {
  const [storedRecord, memory] = await Promise.all([
    readDocument(
      getDialoguePath(uid, conversationId),
      dialogueRecordSchema,
      transaction,
    ),
    readMemory(transaction, uid),
  ]);
  const {dialogueState: state, ...record} =
    storedRecord ?? dialogueRecordSchema.parse({});
  return {
    ...record,
    dialogue: {conversationId, seed: uid, focus: profile.focus, state, memory},
  };
}

export function writeDialogue(
  transaction: Transaction,
  uid: string,
  {dialogue, ...record}: StoredDialogue,
): void {
  transaction.set(getReference(getDialoguePath(uid, dialogue.conversationId)), {
    ...record,
    dialogueState: dialogue.state,
  });
  transaction.set(getReference(getMemoryPath(uid)), dialogue.memory);
}

/** Also removes what the guide remembers from the conversation. It reads and then writes. */
export async function deleteDialogue(
  transaction: Transaction,
  uid: string,
  conversationId: string,
): Promise<void> {
  const memory = await readMemory(transaction, uid);
  transaction.set(
    getReference(getMemoryPath(uid)),
    forgetConversation(memory, conversationId),
  );
  transaction.delete(getReference(getDialoguePath(uid, conversationId)));
}
