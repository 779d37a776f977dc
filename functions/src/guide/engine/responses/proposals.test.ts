import {PHRASES} from '@sotto/content/guide';
import {describe, expect, test} from 'vitest';

import {
  hasVariant,
  ISSUE,
  runToLastTurn,
  SESSION_REQUEST,
} from '../../../../../dev/testing/guide/conversations';

describe('proposals', () => {
  test.each([
    [
      'yes',
      {modality: 'meditation', lengthMin: 10, themeId: 'sleep', creditCost: 2},
    ],
    ['shorter', {lengthMin: 5, creditCost: 1}],
    ['actually 15', {lengthMin: 15}],
    ['go with 20. and a softer voice', {lengthMin: 20, voiceId: 'maren'}],
    ['half an hour', {lengthMin: 30}],
    ['make it 90 minutes', {lengthMin: 30}],
    ['make it tapping', {modality: 'eft', lengthMin: 10}],
    ['hypnosis, not meditation', {modality: 'hypnosis'}],
    ['use Ellis', {voiceId: 'ellis'}],
    ['no music', {musicId: null}],
  ])('"%s" gives a proposal with %o', async (message, expectedFields) => {
    expect(
      (await runToLastTurn(SESSION_REQUEST, message)).proposal,
    ).toMatchObject(expectedFields);
  });

  test('a request is honored although a long account follows it', async () => {
    const {proposal} = await runToLastTurn(
      'Make me a meditation. I moved in spring and I still have not made a friend, because I turn down every invitation.',
    );

    expect(proposal?.modality).toBe('meditation');
  });

  test('a question about the open proposal is answered with its cost', async () => {
    const {text} = await runToLastTurn(SESSION_REQUEST, 'how much is it');

    expect(text).toContain('2 credits');
  });

  test('a yes after a question about a modality proposes that modality', async () => {
    const {proposal} = await runToLastTurn(
      ISSUE,
      'does tapping help with that?',
      'ok',
    );

    expect(proposal?.modality).toBe('eft');
  });

  test('"no thanks" declines the proposal', async () => {
    expect(
      hasVariant(
        (await runToLastTurn(SESSION_REQUEST, 'no thanks')).text,
        PHRASES.declined,
      ),
    ).toBe(true);
  });
});
