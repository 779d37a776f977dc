import {
  analyzeIntentionContract,
  draftAffirmationsContract,
  screenTextsContract,
} from '@sotto/domain/writing';
import {expect, test} from 'vitest';

import {seedAccount, seedAuthUser} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';

const server = await createTestServer();

test('analyzeIntention gives three themes, the best with its style', async () => {
  const {uid} = await seedAccount();

  const {themes} = await server.callFunction(uid, analyzeIntentionContract, {
    intention: 'I lie awake for hours and cannot sleep.',
  });

  expect(themes).toHaveLength(3);
  expect(themes[0]).toEqual({themeId: 'sleep', style: 'sleep'});
});

test('analyzeIntention asks for a goal when the intention has none', async () => {
  const {uid} = await seedAccount();

  const analysis = await server.callFunction(uid, analyzeIntentionContract, {
    intention: 'Work has been a lot lately.',
  });

  expect(analysis).toMatchObject({verdict: 'allow', needsGoal: true});
});

test('draftAffirmations works before the account has a profile', async () => {
  const {uid} = await seedAuthUser();

  const {affirmations} = await server.callFunction(
    uid,
    draftAffirmationsContract,
    {focus: 'I want to speak up in meetings.'},
  );

  expect(affirmations).toHaveLength(5);
});

test('screenTexts names the refused text before the account has a profile', async () => {
  const {uid} = await seedAuthUser();

  const result = await server.callFunction(uid, screenTextsContract, {
    texts: ['I take my time.', 'I want to kill myself.'],
  });

  expect(result).toEqual({
    verdict: 'refuse',
    safetyCategory: 'self_harm',
    lineIndex: 1,
  });
});
