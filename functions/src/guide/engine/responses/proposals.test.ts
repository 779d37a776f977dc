import {PHRASES, WISH_WORDING} from '@sotto/content/guide';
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
    ['no the hypnosis', {modality: 'hypnosis'}],
    ['no music just ocean', {musicId: 'ocean'}],
    ['not interested in being hypnotised, tapping please', {modality: 'eft'}],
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

describe('requests', () => {
  test('the topic of a session is asked for only once', async () => {
    const {proposal} = await runToLastTurn('Make me a session', 'a male voice');

    expect(proposal?.voiceId).toBe('rowan');
  });

  test('what the user rules out does not become the topic', async () => {
    const {proposal} = await runToLastTurn(
      'make me a sleep meditation, nothing about floating',
    );

    expect(proposal?.intention).not.toContain('floating');
  });

  test('an issue that is too short for an intention gets an authored one', async () => {
    const {proposal} = await runToLastTurn('I am sad', 'make me a meditation');

    expect(proposal?.intention).toMatch(/^I want to /);
  });

  test('a swapped background is replaced', async () => {
    const {proposal} = await runToLastTurn(
      SESSION_REQUEST,
      'swap the rain for ocean',
    );

    expect(proposal?.musicId).toBe('ocean');
  });

  test('a declined proposal returns when the user reconsiders', async () => {
    const {proposal} = await runToLastTurn(
      SESSION_REQUEST,
      'no thanks',
      'actually I changed my mind, I do want it',
    );

    expect(proposal?.themeId).toBe('sleep');
  });

  test('a user in a hurry is offered the shortest session', async () => {
    const {proposal} = await runToLastTurn(ISSUE, 'skip to the end');

    expect(proposal?.lengthMin).toBe(5);
  });

  test('a condition on the wording gets a word on editing the script', async () => {
    const turn = await runToLastTurn(
      SESSION_REQUEST,
      "make it tapping but don't mention my job",
    );

    expect(hasVariant(turn.text, WISH_WORDING.omission)).toBe(true);
  });

  test('when a session will be played is not its goal', async () => {
    const {proposal} = await runToLastTurn(
      SESSION_REQUEST,
      'Could I have a subliminal to play while I paint?',
    );

    expect(proposal?.themeId).toBe('sleep');
  });

  test('a negative belief does not become the goal', async () => {
    const {proposal} = await runToLastTurn(
      'my mother in law',
      'she rearranged my kitchen while i was at work',
      'furious',
      'my husband just stood there and said she means well',
      'invisible',
      'what i want doesnt count',
      'skip to the end',
      'make it shorter',
    );

    expect(proposal?.intention).not.toContain('count');
  });

  test('an account of mistreatment gets no session that invites closeness', async () => {
    const {proposal} = await runToLastTurn(
      'Make me a meditation. My ex-husband used to hit me and we argued every night',
    );

    expect(proposal?.themeId).toMatch(/^(?!relationship|trust)/);
  });
});
