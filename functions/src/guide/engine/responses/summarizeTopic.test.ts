import {expect, test} from 'vitest';

import {
  COOPERATIVE_MESSAGES,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';

const STORY = COOPERATIVE_MESSAGES.slice(0, -1);

test.each([
  'be warm but firm',
  'write rough drafts and be fine with that',
  'say no kindly and not lie awake afterward',
])('the goal "%s" is kept whole', async goal => {
  const {proposal} = await runToLastTurn(...STORY, `I want to ${goal}`);

  expect(proposal?.intention).toContain(goal);
});

test('an objection is no part of the goal', async () => {
  const {state} = await runToLastTurn(
    ...STORY,
    'I want to start early but I never do',
  );

  expect(state.topic.goal).toBe('start early');
});

test('a summary is given on request', async () => {
  const {text} = await runToLastTurn(
    ...STORY.slice(0, 3),
    'can you sum up so far',
  );

  expect(text).toContain('you keep putting off your work');
});

test('a mantra is made from the goal', async () => {
  const {mantra} = await runToLastTurn(
    ...COOPERATIVE_MESSAGES,
    'give me a mantra',
  );

  expect(mantra).toBe('I am learning to be someone who begins.');
});
