import {FRAMES} from '@sotto/content/frames';
import type {SlotType} from '@sotto/content/frames';
import {createRandom} from '@sotto/domain/random';
import {expect, test} from 'vitest';

import {collectStrings} from '../../safety/authoredLines';
import {screenLines} from '../../safety/screenLines';
import {createSlotAffirmations, fillFrame} from './fillFrames';

const EXAMPLE_PHRASES: Record<SlotType, string> = {
  goal: 'trust my voice',
  challenge: 'manage my stress',
  decision: 'change careers',
  lovedOne: 'my cat',
  child: 'my toddler',
  body: 'my skin',
  habit: 'checking my phone',
  lostPerson: 'my dad',
  event: 'my interview',
  project: 'my thesis',
  absentPerson: 'my ex',
  person: 'my sister',
  temptation: 'sugar',
  activity: 'driving',
  state: 'confident',
  area: 'my life',
  situation: 'at work',
  quality: 'patience',
  topic: 'my bills',
  feeling: 'anxiety',
  mood: 'tired',
};

test.each(Object.entries(EXAMPLE_PHRASES))(
  'every %s frame passes the screen',
  async (type, phrase) => {
    const lines = collectStrings(FRAMES[type as SlotType]).map(
      frame => fillFrame(frame, phrase).line,
    );

    const {lineIndex} = await screenLines(lines);

    expect(lineIndex === null ? null : lines[lineIndex]).toBeNull();
  },
);

test('every frame passage uses its slot twice', () => {
  const passages = Object.values(FRAMES).flatMap(frames => frames.passages);

  expect(
    passages.filter(
      ({lines}) => lines.filter(line => line.includes('{slot}')).length !== 2,
    ),
  ).toEqual([]);
});

test('a dollar sign in a phrase is inserted literally', () => {
  expect(fillFrame('I am ready to {slot}.', 'save $100').line).toBe(
    'I am ready to save $100.',
  );
});

test('a phrase that begins a sentence is capitalized', () => {
  expect(fillFrame('{slot} and me', 'my sister')).toEqual({
    line: 'My sister and me',
    userPhrases: ['My sister'],
  });
});

test('a frame that would repeat a word of the phrase is skipped', () => {
  const lines = createSlotAffirmations(
    [{type: 'goal', phrase: 'learn Spanish'}],
    createRandom(1),
  );

  expect(lines.map(({line}) => line)).not.toContain(
    'I am learning to learn Spanish.',
  );
});

test('a tentative slot fills only three affirmations', () => {
  const slot = {type: 'topic', phrase: 'my garden', isTentative: true} as const;

  expect(createSlotAffirmations([slot], createRandom(1))).toHaveLength(3);
});
