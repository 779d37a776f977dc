import {describe, expect, test} from 'vitest';

import {
  COOPERATIVE_MESSAGES,
  ISSUE,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';
import {runConversation} from '../runConversation';

describe('tracing an issue', () => {
  test('a cooperative user is asked each stage once and then gets an offer', async () => {
    const results = await runConversation(COOPERATIVE_MESSAGES);

    expect(results.map(({dialogue}) => dialogue.state.prompt)).toEqual([
      'example',
      'feeling',
      'belief',
      'origin',
      'protection',
      'aspiration',
      'offer',
    ]);
  });

  test('the offer follows a summary in the user’s words', async () => {
    const {text} = await runToLastTurn(...COOPERATIVE_MESSAGES);

    expect(text).toMatch(
      /you keep putting off your work.*guilty.*never catch up.*be someone who begins/,
    );
  });

  test('stages told in the first message are skipped', async () => {
    const {state} = await runToLastTurn(
      'I avoid parties. Last night I left one early and felt ashamed.',
    );

    expect(state.prompt).toBe('belief');
  });

  test('a loss without a belief is not traced to an origin', async () => {
    const {state} = await runToLastTurn(
      'My father died in May',
      'skip',
      'Sad',
      'skip',
    );

    expect(state.topic.askedStages).toEqual([
      'example',
      'feeling',
      'belief',
      'aspiration',
    ]);
  });

  test.each([
    ['got laid off today', 'setback'],
    ['driving test on thursday', 'upcoming'],
    ['my dog was put down this morning', 'grief'],
    ['I got the job!', 'celebration'],
  ])('"%s" selects the track %s', async (message, expectedTrack) => {
    expect((await runToLastTurn(message)).state.topic.track).toBe(
      expectedTrack,
    );
  });

  test('more of the story does not count as a feeling', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 2),
      'then my manager asked where the report was',
    );

    expect(state.prompt).toBe('feeling');
  });

  test('protection is not asked about without an origin', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 4),
      'no idea',
    );

    expect(state.prompt).toBe('aspiration');
  });

  test('protection is not asked about after an account of abuse', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 4),
      'I was abused by my stepfather growing up',
    );

    expect(state.prompt).toBe('aspiration');
  });

  test('a new topic replaces the first one', async () => {
    const {state} = await runToLastTurn(
      ISSUE,
      'actually can we talk about something else, I wake at 3 every night',
    );

    expect(state.topic.issue).toBe('I wake at 3 every night.');
  });

  test('dictated punctuation is read as punctuation', async () => {
    const {state} = await runToLastTurn(
      'hey comma I keep putting off my work full stop',
    );

    expect(state.topic.issue).toBe('I keep putting off my work.');
  });

  test('a corrected feeling replaces the first one', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 3),
      'no, not guilty, I feel overwhelmed',
    );

    expect(state.topic.feeling).toBe('overwhelmed');
  });

  test('the focus can stand in for the issue', async () => {
    const [{dialogue}] = await runConversation(['Work on my focus'], {
      focus: 'I want to sleep through the night.',
    });

    expect(dialogue.state.topic.goal).toBe('sleep through the night');
  });
});

describe('a message that does two things', () => {
  test('an origin that comes with the belief is not asked for', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 3),
      'That I am lazy. My father told me so all the time when I was growing up',
    );

    expect(state.prompt).toBe('protection');
  });

  test('a question after a yes is answered', async () => {
    const {text} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES,
      'Yes, that’s right. Do I need headphones?',
    );

    expect(text).toContain('Headphones are optional');
  });
});

describe('the aspiration', () => {
  test('a wish that the user denies is not their goal', async () => {
    const {state} = await runToLastTurn(
      ISSUE,
      'I wouldn’t say I want to forgive him',
    );

    expect(state.topic.goal).not.toBe('forgive him');
  });

  test('a "no" inside it is kept', async () => {
    const {proposal} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, -1),
      'I want to say thank you, no, and then pass the rice',
    );

    expect(proposal?.intention).toContain('thank you, no, and');
  });
});

test.each(['I never feel proud of anything I achieve', 'I finally got fired'])(
  '"%s" is not taken for good news',
  async message => {
    expect((await runToLastTurn(message)).state.topic.track).not.toBe(
      'celebration',
    );
  },
);

test('a user who sees no use in the pattern is still asked what they want', async () => {
  const results = await runConversation([
    ...COOPERATIVE_MESSAGES.slice(0, 4),
    'my father used to hit me',
    "I don't think it protects anything, it just hurts people",
  ]);

  expect(results.at(-1)?.dialogue.state.prompt).toBe('aspiration');
});
