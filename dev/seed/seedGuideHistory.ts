import {randomUUID} from 'node:crypto';

import {DAY_MS, SECOND_MS} from '@sotto/domain/time';

import {takeTurn} from '../../functions/src/guide/engine/takeTurn';
import {readDialogue} from '../../functions/src/guide/storedDialogue';
import {writeTurn} from '../../functions/src/guide/writeTurn';
import {
  readCaller,
  requireAdultProfile,
} from '../../functions/src/platform/caller';
import {runUserTransaction} from '../../functions/src/platform/transactions';
import {getDevNow} from '../functions/createDevServices';

/** Oldest first. */
const CONVERSATIONS = [
  [
    'I can’t switch off at night',
    'Teach me a technique',
    'Next',
    'Next',
    'A bit better',
  ],
  ['I keep saying yes when I mean no', 'Give me a mantra'],
  [
    'I stay quiet in meetings at work',
    'Yesterday I had an idea and said nothing',
    'Nervous, then frustrated',
    'That they will judge me',
    'At the dinner table. My brother always talked over me.',
    'It kept me out of arguments',
    'I want to take my turn to speak',
  ],
];

/** Runs `messages` through the real engine, without counting or charging them. */
export async function seedConversation(
  uid: string,
  messages: string[],
  ageMs = 0,
): Promise<void> {
  const nowMs = (await getDevNow()) - ageMs;
  const context = {
    uid,
    nowMs,
    profile: requireAdultProfile(await readCaller(uid), nowMs),
  };
  const conversationId = randomUUID();
  for (const [index, text] of messages.entries()) {
    await runUserTransaction(uid, async transaction => {
      const stored = await readDialogue(transaction, context, conversationId);
      const result = await takeTurn(stored.dialogue, text);
      writeTurn(
        transaction,
        {uid, nowMs: nowMs + index * SECOND_MS},
        {stored, result, userMessage: {id: randomUUID(), text}},
      );
    });
  }
}

export async function seedGuideHistory(uid: string): Promise<void> {
  for (const [index, messages] of CONVERSATIONS.entries()) {
    await seedConversation(
      uid,
      messages,
      (CONVERSATIONS.length - index) * DAY_MS,
    );
  }
}
