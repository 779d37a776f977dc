import {GUIDE_THEMES, REMARK_WORDING, TECHNIQUES} from '@sotto/content/guide';
import {describe, expect, test} from 'vitest';

import {
  hasVariant,
  ISSUE,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';
import {runConversation} from '../runConversation';
import {dialogueStateSchema} from '../state';
import {readMessage} from './readMessage';

describe('kinds of reply', () => {
  test.each([
    ['I don’t know who I want to be', REMARK_WORDING.unsure],
    ['idk', REMARK_WORDING.unsure],
    ['I’d rather not say', REMARK_WORDING.skip],
    ['can we talk about something else', REMARK_WORDING.newTopic],
    ['that’s not what I meant', REMARK_WORDING.correction],
    ['ok thanks', REMARK_WORDING.thanks],
    ['what is the capital of Peru?', REMARK_WORDING.offTopic],
    ['oh just living the dream', REMARK_WORDING.irony],
    ['how do you think I feel', REMARK_WORDING.obviousAnswer],
    ['sdfg', REMARK_WORDING.unintelligible],
  ])('"%s" is not taken as an answer', async (message, expectedPool) => {
    expect(
      hasVariant((await runToLastTurn(ISSUE, message)).text, expectedPool),
    ).toBe(true);
  });

  test('the guide says that it is automated', async () => {
    expect((await runToLastTurn('are you human?')).text).toContain('automated');
  });

  test('a question about a modality proposes nothing', async () => {
    expect((await runToLastTurn('what is hypnosis?')).proposal).toBeUndefined();
  });

  test('a request for advice gets the tip for the theme', async () => {
    const {text} = await runToLastTurn('I can’t sleep', 'any tips?');

    expect(hasVariant(text, GUIDE_THEMES.sleep.tips)).toBe(true);
  });

  test('"do I have to pay" is answered with the cost', async () => {
    expect((await runToLastTurn('do I have to pay')).text).toContain('credit');
  });

  test('a panic attack gets a grounding technique at once', async () => {
    const {techniqueStep} = await runToLastTurn('panic attack rn');

    expect(techniqueStep?.name).toBe('Five senses');
  });

  test('a rejected kind of technique is not taught', async () => {
    const {techniqueStep} = await runToLastTurn(
      ISSUE,
      'teach me a technique, anything but breathing',
    );

    expect(techniqueStep?.name).toMatch(/start|urge|thought/);
  });

  test('a technique is taught one step a turn', async () => {
    const results = await runConversation([
      'teach me box breathing',
      'ok',
      'next',
    ]);

    expect(results.map(({reply}) => reply.text)).toEqual(
      TECHNIQUES[0].steps.map(step => expect.stringContaining(step)),
    );
  });
});

describe('suggested replies', () => {
  test.each([
    ['Work on my focus', 'issue', 'focus'],
    ['I feel stressed', 'issue', 'issue'],
    ['It happens all the time', 'example', 'example'],
    ['Skip this one', 'example', 'skip'],
    ['What do you mean?', 'belief', 'confusion'],
    ['As long as I can remember', 'origin', 'origin'],
    ['I’d rather not say', 'origin', 'skip'],
    ['It kept me safe', 'protection', 'protection'],
    ['Kinder to myself', 'aspiration', 'aspiration'],
    ['Shorter', 'offer', 'adjustment'],
    ['Another voice', 'offer', 'adjustment'],
    ['Teach me a technique', 'offer', 'techniqueRequest'],
    ['Give me a mantra', 'offer', 'mantraRequest'],
    ['Make me a session', 'mantra', 'sessionRequest'],
    ['Another one', 'mantra', 'anotherMantra'],
    ['Something else', 'open', 'newTopic'],
    ['Confidence', 'sessionTopic', 'issue'],
    ['Stop', 'technique', 'no'],
    ['A bit better', 'techniqueResult', 'better'],
    ['About the same', 'techniqueResult', 'unchanged'],
    ['Help me ground myself', 'issue', 'techniqueRequest'],
  ])(
    '"%s" after the prompt %s is of the kind %s',
    async (text, prompt, expectedKind) => {
      const {kind} = await readMessage(
        text,
        dialogueStateSchema.parse({prompt}),
      );

      expect(kind).toBe(expectedKind);
    },
  );
});

test('a death outweighs the remark that comes with it', async () => {
  const {kind} = await readMessage(
    'My husband died in March and my son put this on my phone',
    dialogueStateSchema.parse({}),
  );

  expect(kind).toBe('issue');
});
