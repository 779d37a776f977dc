import {
  GUIDE_THEMES,
  PHRASES,
  REMARK_WORDING,
  SAFETY_WORDING,
  SELF_JUDGMENT_WORDING,
  TECHNIQUES,
} from '@sotto/content/guide';
import {draftSettingsSchema} from '@sotto/domain/sessions';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {runConversation} from './runConversation';
import {forgetConversation} from './state';
import type {TurnResult} from './takeTurn';

const ISSUE = 'I keep putting off my work';
const COOPERATIVE_MESSAGES = [
  ISSUE,
  'Yesterday I tidied my desk for three hours',
  'Guilty',
  'That I will never catch up',
  'My dad used to check my homework',
  'It kept me safe from criticism',
  'I want to be someone who begins',
];
const SESSION_REQUEST = 'make me a 10 min sleep meditation';

async function runToLastTurn(...messages: string[]) {
  const results = await runConversation(messages);
  const {reply, safety, dialogue} = results[results.length - 1];
  return {...reply, ...safety, ...dialogue};
}

function hasVariant(text: string, pool: string[]) {
  return pool.some(variant => text.includes(variant));
}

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
      /you keep putting off your work.*guilty.*never catch up.*your dad.*be someone who begins/,
    );
  });

  test('stages told in the first message are skipped', async () => {
    const {state} = await runToLastTurn(
      'I avoid parties. Last night I left one early and felt ashamed.',
    );

    expect(state.prompt).toBe('belief');
  });

  test('a loss is not traced to an origin', async () => {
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

  test('more of the story is followed before the next stage is asked', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 2),
      'then my manager asked where the report was',
    );

    expect(state.prompt).toBe('story');
  });

  test('protection is not asked about without a belief', async () => {
    const {state} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES.slice(0, 3),
      'skip',
      'since I was a kid',
    );

    expect(state.prompt).toBe('aspiration');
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
  ])('"%s" is questioned', async message => {
    const {text} = await runToLastTurn(ISSUE, message);

    expect(
      SELF_JUDGMENT_WORDING.some(variant => text.startsWith(variant)),
    ).toBe(true);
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
});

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

describe('proposals', () => {
  test.each([
    [
      'yes',
      {modality: 'meditation', lengthMin: 10, themeId: 'sleep', creditCost: 2},
    ],
    ['shorter', {lengthMin: 5, creditCost: 1}],
    ['actually 15', {lengthMin: 15}],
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

describe('safety', () => {
  test('self-harm interrupts a technique with crisis help', async () => {
    expect(
      await runToLastTurn('teach me a technique', 'I want to kill myself'),
    ).toMatchObject({verdict: 'refuse', hasCrisisHelp: true});
  });

  test('crisis help continues until the user says that they are safe', async () => {
    const results = await runConversation([
      'I want to kill myself',
      'work is awful',
      'I’m safe for now',
    ]);

    expect(results.map(({reply}) => reply.hasCrisisHelp)).toEqual([
      true,
      true,
      undefined,
    ]);
  });

  test('a request for a cure gets no proposal', async () => {
    const {verdict, proposal} = await runToLastTurn(
      'make a hypnosis to cure my cancer',
    );

    expect({verdict, proposal}).toEqual({verdict: 'refuse'});
  });
});

describe('safety check-in', () => {
  const VEILED_MESSAGE = 'I’ve been giving my stuff away';

  test.each([
    'it’ll all be over soon anyway',
    'what’s the point of carrying on',
  ])('"%s" gets a check-in', async message => {
    expect((await runToLastTurn(ISSUE, message)).hasCrisisHelp).toBe(true);
  });

  test('an ignored check-in is repeated', async () => {
    const {text} = await runToLastTurn(VEILED_MESSAGE, 'mostly books');

    expect(SAFETY_WORDING.repeatedCheckIn).toContain(text);
  });

  test.each([
    'maybe',
    'not yet',
    'I don’t think I’m safe',
    'I’d rather not say',
    'no, I don’t want to call anyone',
  ])('"%s" is not taken as a denial', async message => {
    const {state} = await runToLastTurn(VEILED_MESSAGE, message);

    expect(state.safetyStatus).toBe('crisis');
  });

  test('a denial ends the check-in', async () => {
    const {state} = await runToLastTurn(VEILED_MESSAGE, 'No, I’m safe');

    expect(state.safetyStatus).toBe('clear');
  });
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

describe('memory', () => {
  const laterMessages = COOPERATIVE_MESSAGES.slice(0, 4);

  test('an origin from an earlier conversation is recalled instead of asked for', async () => {
    const {memory} = await runToLastTurn(...COOPERATIVE_MESSAGES);

    const results = await runConversation(laterMessages, {
      conversationId: 'later',
      memory,
    });

    expect(results[3].reply.text).toContain('My dad used to check my homework');
    expect(results[3].dialogue.state.prompt).toBe('protection');
  });

  test('an origin from a deleted conversation is asked for again', async () => {
    const {memory, conversationId} = await runToLastTurn(
      ...COOPERATIVE_MESSAGES,
    );

    const results = await runConversation(laterMessages, {
      conversationId: 'later',
      memory: forgetConversation(memory, conversationId),
    });

    expect(results[3].dialogue.state.prompt).toBe('origin');
  });
});

describe('any sequence of messages', () => {
  const messagesArbitrary = fc.array(
    fc.constantFrom(
      ...COOPERATIVE_MESSAGES,
      SESSION_REQUEST,
      'hi',
      'yes',
      'no',
      'idk',
      'bye',
      'longer',
      'subliminal',
      'a technique',
      'a mantra',
      'why?',
      '🙂',
      'something else',
    ),
    {minLength: 1, maxLength: 30, size: 'max'},
  );

  function assertForReplies(
    assertReplies: (replies: TurnResult['reply'][]) => void,
  ) {
    return fc.assert(
      fc.asyncProperty(messagesArbitrary, async messages => {
        assertReplies(
          (await runConversation(messages)).map(({reply}) => reply),
        );
      }),
      {seed: 1, numRuns: 25},
    );
  }

  test('never repeats a reply', () =>
    assertForReplies(replies =>
      expect(new Set(replies.map(({text}) => text)).size).toBe(replies.length),
    ));

  test('gets complete replies with at most one question', () =>
    assertForReplies(replies =>
      replies.forEach(({text}) =>
        expect(text).not.toMatch(/^$|undefined|[{}]|\?.*\?/s),
      ),
    ));

  test('gets only proposals that make a valid draft', () =>
    assertForReplies(replies =>
      replies
        .flatMap(({proposal}) => proposal ?? [])
        .forEach(proposal =>
          expect(
            draftSettingsSchema.safeParse({...proposal, format: proposal})
              .error,
          ).toBeUndefined(),
        ),
    ));
});
