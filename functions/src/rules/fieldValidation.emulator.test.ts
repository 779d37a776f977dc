import {affirmationTextSchema} from '@sotto/domain/profile';
import {addDays, addYears, getLocalDate} from '@sotto/domain/time';
import fc from 'fast-check';
import {deleteField} from 'firebase/firestore';
import {beforeEach, describe, expect, test} from 'vitest';

import {
  createRulesEnvironment,
  isAllowed,
  seedDocuments,
  seedPreconditions,
} from '../../../dev/testing/rules/createRulesEnvironment';
import {
  AFFIRMATION,
  FAVOURITE,
  PRESENCE,
  PROFILE,
  SESSION,
} from '../../../dev/testing/rules/validDocuments';

const {owner} = await createRulesEnvironment();

/** Each collection that a client can write, with changes that the rules must accept and refuse. */
const COLLECTIONS = [
  {
    path: 'users/owner',
    fields: PROFILE,
    accepted: {
      'a focus of 500 emoji': {focus: '🌙'.repeat(500)},
      'a focus of two lines': {focus: 'Sleep well.\nWake rested.'},
      'no reminder': {reminderTime: null},
    },
    refused: {
      'an extra field': {role: 'admin'},
      'a focus of 9 emoji': {focus: '🌙'.repeat(9)},
      'a focus of 501 characters': {focus: 'a'.repeat(501)},
      'a focus of no-break spaces': {focus: '\u00A0'.repeat(10)},
      'a numeric focus': {focus: 1234567890},
      'a numeric timezone': {timezone: 1},
      'a reminderTime of 24:00': {reminderTime: '24:00'},
      'a numeric reflectionReminderTime': {reflectionReminderTime: 2100},
      'a numeric birthDate': {birthDate: 19900412},
      'a client-made createdAt': {createdAt: new Date(0)},
    },
  },
  {
    path: 'users/owner/affirmations/id',
    fields: AFFIRMATION,
    accepted: {
      'a text of 140 emoji': {text: '🌙'.repeat(140)},
      'a new order and flag': {order: 3, showInWidget: false},
    },
    refused: {
      'an extra field': {userId: 'other'},
      'an empty text': {text: ''},
      'a text of 141 emoji': {text: '🌙'.repeat(141)},
      'a list as text': {text: ['a']},
      'a string as showInWidget': {showInWidget: 'true'},
      'a fractional order': {order: 0.5},
    },
  },
  {
    path: 'users/owner/favourites/id',
    fields: FAVOURITE,
    accepted: {'a server timestamp': FAVOURITE},
    refused: {
      'an extra field': {note: 'a'},
      'a client-made createdAt': {createdAt: new Date(0)},
      'a string as createdAt': {createdAt: 'today'},
    },
  },
  {
    path: 'users/owner/sessions/id',
    fields: SESSION,
    accepted: {
      'a title of 1 character': {title: 'a'},
      'a title of 80 emoji': {title: '🌙'.repeat(80)},
    },
    refused: {
      'an extra field': {title: 'Renamed', note: 'a'},
      'a new status': {title: 'Renamed', status: 'ready'},
      'a new creditCost': {creditCost: 0},
      'an empty title': {title: ''},
      'a title of 81 emoji': {title: '🌙'.repeat(81)},
      'a numeric title': {title: 1},
    },
  },
  {
    path: 'livePresence/owner',
    fields: PRESENCE,
    accepted: {'another room': {...PRESENCE, roomId: 'event_-300'}},
    refused: {
      'an extra field': {...PRESENCE, weight: 100},
      'a numeric roomId': {...PRESENCE, roomId: 1},
      'a roomId of 161 characters': {...PRESENCE, roomId: 'a'.repeat(161)},
      'a client-made seenAt': {seenAt: new Date('2100-01-01')},
    },
  },
];

describe.each(COLLECTIONS)('$path', ({path, fields, accepted, refused}) => {
  beforeEach(() => seedPreconditions(path));

  test.each(Object.entries(accepted))(
    'update accepts %s',
    async (_, change) => {
      await seedDocuments({[path]: fields});

      expect(await isAllowed(owner.doc(path).update(change))).toBe(true);
    },
  );

  test.each(Object.entries(refused))('create refuses %s', async (_, change) => {
    expect(await isAllowed(owner.doc(path).set({...fields, ...change}))).toBe(
      false,
    );
  });

  test.each(Object.entries(refused))('update refuses %s', async (_, change) => {
    await seedDocuments({[path]: fields});

    expect(await isAllowed(owner.doc(path).update(change))).toBe(false);
  });

  test.each(Object.keys(fields))(
    'update refuses to remove %s',
    async fieldName => {
      await seedDocuments({[path]: fields});

      expect(
        await isAllowed(owner.doc(path).update({[fieldName]: deleteField()})),
      ).toBe(false);
    },
  );
});

describe('birthDate', () => {
  const latestToday = getLocalDate(Date.now(), 'Pacific/Kiritimati');
  const youngestBirthDate = addYears(latestToday, -18);

  beforeEach(() => seedPreconditions('users/owner'));

  test.each([
    ['an 18th birthday today', youngestBirthDate, true],
    ['a leap day', '2000-02-29', true],
    ['an 18th birthday in two days', addDays(youngestBirthDate, 2), false],
    ['a day that does not exist', '1990-02-31', false],
    ['a two-digit year', '12-04-12', false],
  ])('%s (%s) is allowed: %s', async (_, birthDate, expected) => {
    expect(
      await isAllowed(owner.doc('users/owner').set({...PROFILE, birthDate})),
    ).toBe(expected);
  });

  test('cannot be changed', async () => {
    await seedDocuments({'users/owner': PROFILE});

    expect(
      await isAllowed(
        owner.doc('users/owner').update({birthDate: '1980-01-01'}),
      ),
    ).toBe(false);
  });
});

test('the rules accept exactly the texts that the schema leaves unchanged', async () => {
  await seedDocuments({'users/owner': PROFILE});
  const character = fc.constantFrom(
    ...'aé🌙 \t\n\u0001\u001F\u0085\u00A0\u180E\u2003\u200B\u2028\u3000\uFEFF',
  );
  const text = fc
    .tuple(character, fc.constantFrom(0, 138, 139), character)
    .map(([first, emojiCount, last]) => first + '🌙'.repeat(emojiCount) + last);

  await fc.assert(
    fc.asyncProperty(text, async value => {
      const write = owner
        .doc('users/owner/affirmations/id')
        .set({...AFFIRMATION, text: value});

      expect(await isAllowed(write)).toBe(
        affirmationTextSchema.safeParse(value).data === value,
      );
    }),
    {seed: 1, numRuns: 120},
  );
});
