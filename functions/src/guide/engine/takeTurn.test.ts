import {draftSettingsSchema} from '@sotto/domain/sessions';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {
  COOPERATIVE_MESSAGES,
  runToLastTurn,
  SESSION_REQUEST,
} from '../../../../dev/testing/guide/conversations';
import {runConversation} from './runConversation';
import {forgetConversation} from './memory';
import type {TurnResult} from './takeTurn';

describe('memory', () => {
  const laterMessages = COOPERATIVE_MESSAGES.slice(0, 4);

  test('an origin from an earlier conversation is recalled instead of asked for', async () => {
    const {memory} = await runToLastTurn(...COOPERATIVE_MESSAGES);

    const results = await runConversation(laterMessages, {
      conversationId: 'later',
      memory,
    });

    expect(results[3].reply.text).toContain('My dad used to check my homework');
    expect(results[3].dialogue.state.prompt).toBe('protection');
  });

  test('an origin from a deleted conversation is asked for again', async () => {
    const {memory, conversationId} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES,
    );

    const results = await runConversation(laterMessages, {
      conversationId: 'later',
      memory: forgetConversation(memory, conversationId),
    });

    expect(results[3].dialogue.state.prompt).toBe('origin');
  });
});

describe('any sequence of messages', () => {
  const messagesArbitrary = fc.array(
    fc.constantFrom(
      ...COOPERATIVE_MESSAGES,
      SESSION_REQUEST,
      'hi',
      'yes',
      'no',
      'idk',
      'bye',
      'longer',
      'subliminal',
      'a technique',
      'a mantra',
      'why?',
      '🙂',
      'something else',
    ),
    {minLength: 1, maxLength: 30, size: 'max'},
  );

  function assertForReplies(
    assertReplies: (replies: TurnResult['reply'][]) => void,
  ) {
    return fc.assert(
      fc.asyncProperty(messagesArbitrary, async messages => {
        assertReplies(
          (await runConversation(messages)).map(({reply}) => reply),
        );
      }),
      {seed: 1, numRuns: 25},
    );
  }

  test('never repeats a reply', () =>
    assertForReplies(replies =>
      expect(new Set(replies.map(({text}) => text)).size).toBe(replies.length),
    ));

  test('gets complete replies with at most one question', () =>
    assertForReplies(replies =>
      replies.forEach(({text}) =>
        expect(text).not.toMatch(/^$|undefined|[{}]|\?.*\?/s),
      ),
    ));

  test('gets only proposals that make a valid draft', () =>
    assertForReplies(replies =>
      replies
        .flatMap(({proposal}) => proposal ?? [])
        .forEach(proposal =>
          expect(
            draftSettingsSchema.safeParse({...proposal, format: proposal})
              .error,
          ).toBeUndefined(),
        ),
    ));
});
