import {PHRASES, WISH_WORDING} from '@sotto/content/guide';
import {expect, test} from 'vitest';

import {
  COOPERATIVE_MESSAGES,
  hasVariant,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';

const REQUEST = 'make me a hypnosis for confidence at work';

test.each(['something for bedtime', 'sleep hypnosis please'])(
  '"%s" gives the proposal the sleep style',
  async message => {
    const {proposal} = await runToLastTurn(...COOPERATIVE_MESSAGES, message);

    expect(proposal?.style).toBe('sleep');
  },
);

test('a modality that has no sleep style drops it', async () => {
  const {proposal} = await runToLastTurn(
    REQUEST,
    'something for bedtime',
    'make it tapping',
  );

  expect(proposal).not.toHaveProperty('style');
});

test.each([
  ['can the voice be slower', 'pace'],
  ['with birdsong please', 'sound'],
  ['nothing too woo woo', 'plainness'],
  ['add the line "my work matters"', 'line'],
  ['yes, but I don’t want it to mention my boss', 'omission'],
] as const)('"%s" gets the reply to the wish "%s"', async (message, wishId) => {
  const {text} = await runToLastTurn(REQUEST, message);

  expect(hasVariant(text, WISH_WORDING[wishId])).toBe(true);
});

test('a wish that is not understood is not passed over', async () => {
  const {text} = await runToLastTurn(REQUEST, 'could it be more like a prayer');

  expect(hasVariant(text, PHRASES.scriptWish)).toBe(true);
});

test('the preferred one of two modalities is proposed', async () => {
  const {proposal} = await runToLastTurn(
    REQUEST,
    'I’d prefer a meditation to a subliminal',
  );

  expect(proposal?.modality).toBe('meditation');
});

test('a modality that was ruled out earlier is not proposed', async () => {
  const {proposal} = await runToLastTurn(
    'I bite my nails and I don’t want hypnosis',
    'make me a session',
  );

  expect(proposal?.modality).toBe('meditation');
});

test('to reject the current background removes it', async () => {
  const {proposal} = await runToLastTurn(
    REQUEST,
    'with rain',
    'no rain actually',
  );

  expect(proposal?.musicId).toBeNull();
});

test('a reason for a background does not change the topic', async () => {
  const {proposal} = await runToLastTurn(
    REQUEST,
    'put some rain in it, rain puts me to sleep',
  );

  expect(proposal?.themeId).not.toBe('sleep');
});

test.each([
  ['nothing with hypnotism, thank you', {modality: 'meditation'}],
  ['can it be under ten minutes', {lengthMin: 9}],
  ['No ocean. I hate the ocean', {musicId: 'warm-pads'}],
])('"%s" gives %j', async (message, expectedSettings) => {
  const {proposal} = await runToLastTurn(REQUEST, message);

  expect(proposal).toMatchObject(expectedSettings);
});

test('"no mantras" gets no mantra', async () => {
  const {mantra} = await runToLastTurn(
    REQUEST,
    'No mantras, they make me cringe',
  );

  expect(mantra).toBeUndefined();
});

test.each([
  'make it for the morning',
  'now make me a meditation about my money worries',
])('"%s" ends the sleep style', async message => {
  const {proposal} = await runToLastTurn(
    REQUEST,
    'something for bedtime',
    message,
  );

  expect(proposal).not.toHaveProperty('style');
});
