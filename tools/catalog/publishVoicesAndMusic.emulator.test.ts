import {DEFAULT_MUSIC_ID, musicTrackSchema} from '@sotto/domain/music';
import {stockVoiceSchema} from '@sotto/domain/voices';
import {beforeAll, expect, test, vi} from 'vitest';

import {createSeedPublisher} from '../../dev/seed/catalog/createSeedPublisher';
import {readDocument} from '../../functions/src/platform/documents';
import {publishVoicesAndMusic} from './publishVoicesAndMusic';

const publisher = createSeedPublisher();

beforeAll(async () => {
  await publishVoicesAndMusic(publisher);
});

test.each([
  ['voices/wren', stockVoiceSchema],
  [`music/${DEFAULT_MUSIC_ID}`, musicTrackSchema],
])('%s points at a stored MP4 file', async (rowPath, schema) => {
  const row = await readDocument(rowPath, schema);

  const audio = await publisher.fileStore.readFile(row?.audioPath ?? '');

  expect(audio?.toString('ascii', 4, 8)).toBe('ftyp');
});

test('a second run uploads and changes nothing', async () => {
  const saveFile = vi.fn();

  const results = await publishVoicesAndMusic({
    ...publisher,
    fileStore: {...publisher.fileStore, saveFile},
  });

  expect(saveFile).not.toHaveBeenCalled();
  expect(results.filter(result => result.isChanged)).toEqual([]);
});
