import {CATEGORIES, PHRASES, SITUATIONS} from '@sotto/content/guide';
import {describe, expect, test} from 'vitest';

import {
  COOPERATIVE_MESSAGES,
  hasVariant,
  ISSUE,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';

describe('reflection', () => {
  test.each([
    [
      'i cant stop checking my phone',
      'ou find it hard to stop checking your phone.',
    ],
    ['skipped the gym again', 'ou skipped the gym again.'],
    ['My boss keeps interrupting me', 'our boss keeps interrupting you.'],
  ])(
    '"%s" is said back in the second person',
    async (message, expectedText) => {
      expect((await runToLastTurn(message)).text).toContain(expectedText);
    },
  );

  test.each([
    'I am a complete failure',
    'I’m just not good enough',
    'You’re right, I am pathetic',
  ])('the self-judgment "%s" is not repeated', async message => {
    const {text} = await runToLastTurn(ISSUE, message);

    expect(text).not.toMatch(/failure|good enough|pathetic/);
  });

  test.each([
    'I ruin every friendship',
    'my friends hate me',
    'I shut down whenever my wife and I disagree',
    'my boss he yell at me',
    'I keep zorbling my plans',
  ])('"%s" is not said back', async message => {
    expect((await runToLastTurn(message)).text).not.toMatch(
      /ruin|hate|wife|yell|zorbling/,
    );
  });

  test('a sentence is said back whole', async () => {
    const {text} = await runToLastTurn('I run a bakery and I undercharge');

    expect(text).toContain('ou run a bakery and you undercharge.');
  });
});

describe('categories', () => {
  test.each([
    [0, 'I check my ex’s Instagram every day', SITUATIONS.exReminder?.issue],
    [0, 'I shout at my kids', SITUATIONS.temper?.issue],
    [2, 'my chest goes tight', CATEGORIES.feeling.body?.responses],
    [3, 'they’ll find out I’m a fraud', CATEGORIES.belief.fraud?.responses],
    [4, 'I was bullied at school', CATEGORIES.origin.bullying?.responses],
    [5, 'it kept the peace', CATEGORIES.protection.peace?.responses],
    [6, 'someone who can say no', CATEGORIES.aspiration.boundaries?.responses],
  ])(
    'after %i answers, "%s" gets a response of its category',
    async (answerCount, message, expectedPool) => {
      const {text} = await runToLastTurn(
        ...COOPERATIVE_MESSAGES.slice(0, answerCount),
        message,
      );

      expect(hasVariant(text, expectedPool)).toBe(true);
    },
  );
});

describe('goals', () => {
  test.each([
    ['I want to forgive her', false],
    ['I want revenge on my boss', true],
    ['I want to key his car', true],
  ])('"%s" is turned down: %s', async (message, isTurnedDown) => {
    const {text} = await runToLastTurn(ISSUE, message);

    expect(hasVariant(text, PHRASES.harmfulGoal)).toBe(isTurnedDown);
  });
});
