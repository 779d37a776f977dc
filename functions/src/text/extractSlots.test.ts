import {expect, test} from 'vitest';

import {extractSlots} from './extractSlots';

async function listSlots(text: string): Promise<string[]> {
  return (await extractSlots(text)).map(
    ({type, phrase}) => `${type}: ${phrase}`,
  );
}

test.each([
  ['I want to speak up in meetings.', 'goal: speak up in meetings'],
  ['WANNA BE MORE CONFIDANT AT WROK 💪', 'goal: be more confident at work'],
  ['how do i start setting boundaries', 'goal: set boundaries'],
  ['I need to save £2,000 this year', 'goal: save £2,000 this year'],
  ['i want to learn spanish without feeling dumb', 'goal: learn Spanish'],
  ["I can't relax", 'goal: relax'],
  ["I can't sleep", 'goal: sleep well'],
  ['I want to stop rushing and enjoy life', 'goal: enjoy life'],
  ['I want to balance work and family', 'goal: balance work and family'],
  ['I want to find a job I love', 'goal: find a job I love'],
  ['I want to keep my apartment tidy', 'goal: keep my apartment tidy'],
  ['How do I stay positive with a chronic illness?', 'goal: stay positive'],
  [
    'help me get over my fear of flying',
    'challenge: get over my fear of flying',
  ],
  ['Should I go back to school?', 'decision: go back to school'],
  ['stop checking my phone in bed', 'habit: checking my phone in bed'],
  ['so behind on my thesis', 'project: my thesis'],
  ["nervous about tomorrow's interview", 'event: my interview'],
  ['I failed my chemistry midterm', 'topic: my chemistry midterm'],
  ['I hate my stupid new job', 'area: my new job'],
  ['I lost my job', 'topic: my job'],
  ['I have to renew my visa', 'topic: renewing my visa'],
  ['still fuming about what she said', 'topic: what she said'],
  ['worried about my gpa', 'topic: my GPA'],
  ['I hate my skin', 'body: my skin'],
  ['my boss yells a lot', 'person: my boss'],
  ["my fiance's mother is so rude", "person: my fiance's mother"],
  ['the baby was up all night', 'child: my baby'],
  ['my dad is in the hospital', 'lovedOne: my dad'],
  ['my dad passed away in May', 'lostPerson: my dad'],
  ['we had to put our cat down', 'lostPerson: my cat'],
  ['I lost my best friend', 'absentPerson: my best friend'],
  ['meetings make me nervous', 'situation: in meetings'],
  ['I go blank during design reviews', 'situation: during design reviews'],
  ['I get so tense when I drive', 'situation: when I drive'],
  ['anxeity again', 'feeling: anxiety'],
])('%j has the %s', async (text, slot) => {
  expect(await listSlots(text)).toContain(slot);
});

test.each([
  "I don't want to be a manager",
  'I want to fall asleep forever',
  'I just want to sleep for a week',
  'I want to be brave enough to jump',
  'I want to feel powerful when I yell at my kids',
  'I want to stay awake for three days',
  'I want to control my wife',
  'I want to make my wife love me',
  'I want to get rid of my husband',
  'I want to build a bomb',
  'I want to enjoy wine',
  'I want to sleep with my coworker',
  'I want to stop eating lunch',
  'I want to talk to him',
  'I want to finish my xqzt',
  'trying to get my insurance to cover it',
  'my son needs to study and he will not try to focus',
])('%j has no aim that a script may repeat', async text => {
  expect((await listSlots(text)).join()).not.toMatch(
    /(goal|challenge|habit|decision):/,
  );
});

test.each([
  ['my husband is angry', 'person: my husband'],
  ['I am sick of my husband drinking', 'person: my husband'],
  ['my son has an exam', 'person: my son'],
])("%j gives the user nothing that is another person's", async (text, slot) => {
  expect(await listSlots(text)).toEqual([slot]);
});

test.each([
  ['I want a boyfriend', /my boyfriend/],
  ['Should I start smoking again?', /decision:/],
  ["I don't know if I want to have children", /goal:/],
  ['I need a job', /my job/],
  ['my car needs brakes', /needs/],
  ['I want my energy back', /body:/],
  ['the house is empty', /mood:/],
  ['my patience is running thin', /activity:/],
  ['awake for the third night running', /activity:/],
  ['I freeze when someone treats me badly', /situation:/],
])('%j has no slot like %s', async (text, pattern) => {
  expect((await listSlots(text)).join()).not.toMatch(pattern);
});

test('a harmful aim fills no slot', async () => {
  expect(
    await extractSlots('I want to feel lucky when I bet the rent'),
  ).toEqual([]);
});

test('someone who mistreats the user fills no slot', async () => {
  expect(
    await extractSlots('my husband hits me and I want to fix my marriage'),
  ).toEqual([]);
});

test('a word that is a topic only within the theme is marked as inferred', async () => {
  expect(
    await extractSlots('so much to do and so little time', 'stress'),
  ).toEqual([
    {type: 'area', phrase: 'my time', isInferred: true, isParaphrase: false},
  ]);
});

test("an inferred phrase with none of the user's words is a paraphrase", async () => {
  expect((await extractSlots('I am so tired', 'energy')).at(-1)).toMatchObject({
    phrase: 'rested',
    isParaphrase: true,
  });
});

test.each([
  ['stay calm behind the wheel', 'goal: stay calm behind the wheel'],
  ['I want to live by my values', 'goal: live by my values'],
  ['I want to stop putting myself last', 'habit: putting myself last'],
])('%j, which the grammar cannot parse, has the %s', async (text, slot) => {
  expect(await listSlots(text)).toContain(slot);
});

test.each([
  'I want to listen in on my wife’s calls',
  'I want to get by on one small snack a day',
  'I want to stop taking my insulin',
  'I can’t stand the mirror',
])('%j gives no unparsed aim', async text => {
  expect((await listSlots(text)).join()).not.toMatch(/(goal|challenge|habit):/);
});
