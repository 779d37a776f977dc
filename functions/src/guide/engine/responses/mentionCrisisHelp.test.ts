import {SAFETY_WORDING} from '@sotto/content/guide';
import {expect, test} from 'vitest';

import {
  hasVariant,
  ISSUE,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';
import {joinParagraphs} from '../phrasing';
import {readMessage} from '../reading/readMessage';
import {dialogueStateSchema, guideMemorySchema} from '../state';
import type {Turn} from '../Turn';
import {mentionCrisisHelp} from './respondToSafety';

const [HELP_SUGGESTION] = SAFETY_WORDING.helpSuggestion;

async function createFaintTurn(): Promise<Turn> {
  const state = dialogueStateSchema.parse({});
  return {
    conversationId: 'conversation',
    seed: 'seed',
    focus: null,
    state,
    memory: guideMemorySchema.parse({}),
    paragraphs: [[]],
    attachments: {},
    message: {...(await readMessage(ISSUE, state)), riskLevel: 'faint'},
    focusMessage: null,
  };
}

test('a faint risk gets crisis help as the first suggestion', async () => {
  const turn = await createFaintTurn();

  mentionCrisisHelp(turn);

  expect(turn.attachments.suggestions?.[0]).toBe(HELP_SUGGESTION);
});

test('a second faint risk gets a line about crisis help', async () => {
  const turn = await createFaintTurn();

  mentionCrisisHelp(turn);
  mentionCrisisHelp(turn);

  expect(hasVariant(joinParagraphs(turn), SAFETY_WORDING.mention)).toBe(true);
});

test('the suggestion shows the crisis lines', async () => {
  expect((await runToLastTurn(ISSUE, HELP_SUGGESTION)).hasCrisisHelp).toBe(
    true,
  );
});
