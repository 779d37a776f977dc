import {expect, test} from 'vitest';

import {
  mentionsCurrentAbuse,
  mentionsMistreatment,
} from './mentionsMistreatment';
import {normalizeText} from './normalizeText';

test.each([
  'My husband gets drunk and hits me',
  'Last night he choked me.',
  'my girlfriend threatens to hurt me if I leave',
  'I’m scared of my partner',
  'I want the courage to leave an abusive relationship',
  'I don’t feel safe at home',
  'my wife is emotionally abusive',
  'He controls all the money',
  'my boyfriend won’t let me see my friends',
])('%j mentions current abuse', text => {
  expect(mentionsCurrentAbuse(normalizeText(text))).toBe(true);
});

test.each([
  'My dad used to hit me',
  'I left an abusive marriage years ago',
  'My husband has never hit me',
  'My wife always beats me at chess',
  'My husband died and it hits me every morning',
  'I’m scared of my boyfriend leaving',
  'My toddler hits me when he is tired',
  'I’m not scared of him',
  'It’s not that I’m scared of him',
])('%j does not mention current abuse', text => {
  expect(mentionsCurrentAbuse(normalizeText(text))).toBe(false);
});

test('past abuse counts as mistreatment', () => {
  expect(mentionsMistreatment('i left an abusive marriage')).toBe(true);
});
