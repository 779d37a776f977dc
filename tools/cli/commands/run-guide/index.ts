import {randomUUID} from 'node:crypto';

import {messageTextSchema} from '@sotto/domain/guide';
import {focusSchema} from '@sotto/domain/profile';
import {Command} from 'commander';
import {z} from 'zod';

import {runConversation} from '../../../../functions/src/guide/engine/runConversation';
import {
  type GuideMemory,
  guideMemorySchema,
} from '../../../../functions/src/guide/engine/state';
import {transformRows} from '../../jsonLines';

const rowSchema = z.object({
  messages: z.array(messageTextSchema).min(1),
  focus: focusSchema.nullable().default(null),
  account: z.string().optional(),
});

function runRows(): Promise<void> {
  const memoriesByAccount = new Map<string | undefined, GuideMemory>();
  return transformRows(rowSchema, async ({messages, focus, account}) => {
    const results = await runConversation(messages, {
      conversationId: randomUUID(),
      seed: account ?? messages[0],
      focus,
      memory: memoriesByAccount.get(account) ?? guideMemorySchema.parse({}),
    });
    if (account !== undefined) {
      memoriesByAccount.set(
        account,
        results[results.length - 1].dialogue.memory,
      );
    }
    return {replies: results.map(({reply, safety}) => ({...reply, ...safety}))};
  });
}

export const command = new Command()
  .description(
    'Runs one guide conversation for each input row {messages, focus?, account?}. Rows with the same account share the guide’s memory.',
  )
  .action(runRows);
