import {expect, test} from 'vitest';

import {createResetClip} from '../../../dev/testing/catalogFixtures';
import {createRandom} from '../random';
import {pickResetClip, type ResetRequest} from './resets';

const CLIPS = [
  createResetClip({id: 'doubt-1', category: 'doubt'}),
  createResetClip({id: 'doubt-2', category: 'doubt'}),
  createResetClip({id: 'nerves', category: 'nerves'}),
  createResetClip({id: 'night', category: 'night'}),
];

/** The distinct results of 100 picks. */
function listPickedIds(overrides: Partial<ResetRequest>) {
  const request = {
    previousClipId: null,
    localHour: 23,
    isOnline: true,
    isDownloaded: () => true,
    random: createRandom(1),
    ...overrides,
  };
  const ids = Array.from(
    {length: 100},
    () => pickResetClip(CLIPS, request)?.id,
  );
  return [...new Set(ids)].sort();
}

const isNervesClip = ({id}: {id: string}) => id === 'nerves';

test('any clip but the previous one can be picked', () => {
  expect(listPickedIds({previousClipId: 'doubt-1'})).toEqual([
    'doubt-2',
    'nerves',
    'night',
  ]);
});

test('a category limits the choice', () => {
  expect(listPickedIds({category: 'doubt'})).toEqual(['doubt-1', 'doubt-2']);
});

test('a category without clips gives no clip', () => {
  expect(listPickedIds({category: 'anger'})).toEqual([undefined]);
});

test('night clips are left out during the day', () => {
  expect(listPickedIds({localHour: 12})).not.toContain('night');
});

test('the night category can be chosen during the day', () => {
  expect(listPickedIds({localHour: 12, category: 'night'})).toEqual(['night']);
});

test('a downloaded clip is preferred', () => {
  expect(listPickedIds({isDownloaded: isNervesClip})).toEqual(['nerves']);
});

test('online, the only downloaded clip is not repeated', () => {
  expect(
    listPickedIds({isDownloaded: isNervesClip, previousClipId: 'nerves'}),
  ).not.toContain('nerves');
});

test('offline, the only downloaded clip is repeated', () => {
  expect(
    listPickedIds({
      isDownloaded: isNervesClip,
      previousClipId: 'nerves',
      isOnline: false,
    }),
  ).toEqual(['nerves']);
});
