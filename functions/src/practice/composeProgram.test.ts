import {LESSONS} from '@sotto/content/program';
import {THEMES} from '@sotto/content/themes';
import type {ProgramTask} from '@sotto/domain/practice';
import {expect, test} from 'vitest';

import {composeProgram} from './composeProgram';

const MEETINGS_FOCUS = 'I want to speak up in meetings';
const PARTIES_FOCUS = 'I am shy at parties and I want to talk to new people';
const MONEY_FOCUS = 'I want to save money and stop avoiding my bills';

/** Counts the days on which the two programs share no line. A line that quotes the focus is left out. */
function countDifferentDays(
  firstTasks: ProgramTask[],
  secondTasks: ProgramTask[],
) {
  const authoredLines = new Set(
    Object.values(THEMES).flatMap(theme => theme.affirmations),
  );
  return firstTasks.filter((task, index) => {
    const lines = [
      ...task.affirmations,
      ...secondTasks[index].affirmations,
    ].filter(line => authoredLines.has(line));
    return lines.length > 0 && new Set(lines).size === lines.length;
  }).length;
}

test.each([
  ['two themes', MONEY_FOCUS, 'money'],
  ['one theme', PARTIES_FOCUS, 'social'],
])(
  'two focuses of %s differ on at least 60 days beyond the quoted focus',
  async (_, otherFocus, otherThemeId) => {
    const first = await composeProgram(MEETINGS_FOCUS, 'allow');
    const second = await composeProgram(otherFocus, 'allow');

    expect([first.themeId, second.themeId]).toEqual(['social', otherThemeId]);
    expect(
      countDifferentDays(first.tasks, second.tasks),
    ).toBeGreaterThanOrEqual(60);
  },
);

test('capitals and spacing in the focus do not change the program', async () => {
  expect(
    await composeProgram('  i WANT to speak  up in meetings', 'allow'),
  ).toEqual(await composeProgram(MEETINGS_FOCUS, 'allow'));
});

test('an allowed focus gives lines in its own words', async () => {
  const {tasks} = await composeProgram('I want to finish my thesis', 'allow');

  expect(
    tasks.filter(task => task.affirmations.join().includes('my thesis')).length,
  ).toBeGreaterThanOrEqual(20);
});

test('a confirmed focus gives authored lines only', async () => {
  const {tasks, themeId} = await composeProgram(MEETINGS_FOCUS, 'confirm');
  const {affirmations, mantras} = THEMES[themeId];

  expect([...affirmations, ...mantras.map(mantra => `${mantra}.`)]).toEqual(
    expect.arrayContaining(tasks.flatMap(task => task.affirmations)),
  );
});

test('each reflect day has a prompt of its own', async () => {
  const {tasks} = await composeProgram(MONEY_FOCUS, 'allow');
  const prompts = tasks
    .filter((_, index) => LESSONS[index].taskType === 'reflect')
    .map(({prompt}) => prompt);

  expect(new Set(prompts.filter(Boolean)).size).toBe(prompts.length);
});

test('each affirm day has five different lines', async () => {
  const {tasks} = await composeProgram(MONEY_FOCUS, 'allow');
  const lineCounts = tasks
    .filter((_, index) => LESSONS[index].taskType === 'affirm')
    .map(task => new Set(task.affirmations).size);

  expect(new Set(lineCounts)).toEqual(new Set([5]));
});
