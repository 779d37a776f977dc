import {expect, test} from 'vitest';

import {extractSlots} from './extractSlots';

test.each([
  ['I want to speak up in meetings.', 'goal', 'speak up in meetings'],
  ['WANNA BE MORE CONFIDANT AT WROK 💪', 'goal', 'be more confident at work'],
  ['how do i start setting boundaries', 'goal', 'set boundaries'],
  ['I need to save £2,000 this year', 'goal', 'save £2,000 this year'],
  ['i want to learn spanish without feeling dumb', 'goal', 'learn Spanish'],
  ["I can't relax", 'goal', 'relax'],
  [
    'help me get over my fear of flying',
    'challenge',
    'get over my fear of flying',
  ],
  ['stop checking my phone in bed', 'habit', 'checking my phone in bed'],
  ['so behind on my thesis', 'project', 'my thesis'],
  ['my boss yells a lot', 'person', 'my boss'],
  ['my dad passed away in May', 'lostPerson', 'my dad'],
  ['meetings make me nervous', 'situation', 'in meetings'],
  ['i freeze when my boss asks me stuff in standup', 'situation', 'in standup'],
  ['I go blank during design reviews', 'situation', 'during design reviews'],
  ['I have no patience with my toddler', 'child', 'my toddler'],
  ['scared about my surgery', 'topic', 'my surgery'],
  ['anxeity again', 'feeling', 'anxiety'],
])('%j has the %s %j', async (text, type, phrase) => {
  expect(await extractSlots(text)).toContainEqual(
    expect.objectContaining({type, phrase}),
  );
});

test.each([
  "I don't want to be a manager",
  'I want to fall asleep forever',
  'I want to control my wife',
  'I want to get rid of my husband',
  'I want to build a bomb',
  'I want to enjoy wine',
  'I want to sleep with my coworker',
  'I want to stop eating lunch',
  'I want to talk to him',
  'I want to finish my xqzt',
  'my son needs to study and he will not try to focus',
])('%j has no aim that a script may repeat', async text => {
  const types = (await extractSlots(text)).map(({type}) => type);

  expect(
    types.filter(type => ['goal', 'challenge', 'habit'].includes(type)),
  ).toEqual([]);
});

test("another person's feeling is not the user's", async () => {
  expect(await extractSlots('my husband is angry')).toMatchObject([
    {type: 'person', phrase: 'my husband'},
  ]);
});

test('someone who mistreats the user fills no slot', async () => {
  expect(
    await extractSlots('my husband hits me and I want to fix my marriage'),
  ).toEqual([]);
});

test('a word that is a topic only within the theme is marked as inferred', async () => {
  expect(
    await extractSlots('so much to do and so little time', 'stress'),
  ).toMatchObject([{type: 'area', phrase: 'my time', isInferred: true}]);
});
