import {MODALITIES} from '@sotto/domain/scripts';
import {expect, test} from 'vitest';

import {MUSIC_TRACKS} from '../music';
import {THEMES} from '../themes';
import {getLesson, LESSONS, PHASES, WEEKS} from '.';

test('the program has three phases of 30 days', () => {
  expect(PHASES.map(({name, days}) => [name, days.length])).toEqual([
    ['Foundation', 30],
    ['Embodiment', 30],
    ['Integration', 30],
  ]);
});

test('no title, instruction or sentence of a teaching appears twice', () => {
  const texts = LESSONS.flatMap(({title, instruction, teaching}) => [
    title,
    instruction,
    ...teaching.split(/(?<=[.?]) /),
  ]);

  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual(
    [],
  );
});

test('each of the 13 weeks opens with its session', () => {
  expect(WEEKS.map((_, index) => getLesson(index * 7 + 1).taskType)).toEqual(
    Array(13).fill('listen'),
  );
});

test('the weekly sessions cover every modality', () => {
  expect(new Set(WEEKS.map(({format}) => format.modality))).toEqual(
    new Set(MODALITIES),
  );
});

test('no weekly session is shorter than the one before', () => {
  const lengthsMin = WEEKS.map(({lengthMin}) => lengthMin);

  expect(lengthsMin).toEqual(
    [...lengthsMin].sort((first, second) => first - second),
  );
});

test('each weekly session names an existing music track', () => {
  expect(MUSIC_TRACKS.map(({id}) => id)).toEqual(
    expect.arrayContaining(WEEKS.map(({musicId}) => musicId)),
  );
});

test('every theme has a different prompt for each reflect day that needs one', () => {
  const neededCount = LESSONS.filter(
    ({taskType, prompt}) => taskType === 'reflect' && prompt === undefined,
  ).length;
  const promptCounts = Object.values(THEMES).map(
    theme => new Set(theme.reflectionPrompts).size,
  );

  expect(Math.min(...promptCounts)).toBeGreaterThanOrEqual(neededCount);
});
