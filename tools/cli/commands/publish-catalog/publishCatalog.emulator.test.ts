import {execFileSync, spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import ffmpeg from '@ffmpeg-installer/ffmpeg';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {calculateSourceHash} from '../../../../functions/src/catalog/sourceHash';
import {firestoreFileStore} from '../../../../functions/src/files/firestoreFileStore';
import {getReference} from '../../../../functions/src/platform/documents';
import {decodeRecording} from '../../../../functions/src/speech/recognition/decodeRecording';
import {measureLoudnessLufs} from '../../../../functions/src/speech/signal/loudness';
import {PROJECT_ROOT} from '../../../projectRoot';

const directory = mkdtempSync(path.join(tmpdir(), 'sotto-catalog-'));
const FILES = {
  'resets/not-audio.txt':
    '---\ntitle: Not audio\ncategory: doubt\naudio: not-audio.txt\n---',
  'resets/recorded.txt':
    '---\ntitle: Recorded\ncategory: doubt\naudio: my take.wav\n---',
  'library/scripted.txt':
    '\uFEFF---\r\ntitle: Scripted\r\nvoiceId: wren\r\ndrop: 2\r\n---\r\nRest here a moment.',
};

/** The child process inherits FIRESTORE_EMULATOR_HOST, so `--project` names this file's emulated project. */
function runCommand(...options: string[]) {
  const filePaths = Object.keys(FILES).map(name => path.join(directory, name));
  const {status, stdout} = spawnSync(
    process.execPath,
    [
      '--import=tsx',
      'tools/cli/main.ts',
      'publish-catalog',
      `--project=${process.env.GCLOUD_PROJECT}`,
      ...options,
      ...filePaths,
    ],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  );
  return {
    exitCode: status,
    rows: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

const readRow = async (rowPath: string) =>
  (await getReference(rowPath).get()).data() ?? {};

let firstRun: ReturnType<typeof runCommand>;

beforeAll(() => {
  for (const [name, text] of Object.entries(FILES)) {
    mkdirSync(path.join(directory, path.dirname(name)), {recursive: true});
    writeFileSync(path.join(directory, name), text);
  }
  const recordingPath = path.join(directory, 'resets/my take.wav');
  execFileSync(ffmpeg.path, [
    ...'-v fatal -f lavfi -i sine=duration=31 -ac 2'.split(' '),
    recordingPath,
  ]);
  firstRun = runCommand('--first-drop-month=2099-12');
});

afterAll(() => rmSync(directory, {recursive: true}));

test('a bad file is reported, and the others are published', () => {
  expect(firstRun).toMatchObject({
    exitCode: 1,
    rows: [
      {error: expect.stringContaining('audio: must be a WAV')},
      {rowPath: 'resetClips/recorded', isChanged: true},
      {rowPath: 'libraryItems/scripted', isChanged: true},
    ],
  });
});

test('a recording keeps its duration and gets no music', async () => {
  expect(await readRow('resetClips/recorded')).toMatchObject({
    durationSec: 31,
    musicId: null,
    isPublished: true,
  });
});

test('a recording is stored as AAC at the loudness of the voices', async () => {
  const {audioPath} = await readRow('resetClips/recorded');
  const audio = await firestoreFileStore.readFile(audioPath);

  const samples = await decodeRecording(audio ?? Buffer.alloc(0), {
    startSec: 0,
    endSec: 31,
  });

  expect(measureLoudnessLufs(samples)).toBeCloseTo(-18, 0);
});

test('a future drop is withheld', async () => {
  expect(await readRow('libraryItems/scripted')).toMatchObject({
    releaseMonth: '2100-01',
    isPublished: false,
  });
});

test('a published row has the sourceHash that makes the write trigger skip it', async () => {
  const row = await readRow('libraryItems/scripted');

  expect(row.sourceHash).toBe(calculateSourceHash(row));
});

test('a second run keeps the drop months and changes nothing', () => {
  const {rows} = runCommand();

  expect(rows.slice(1)).toMatchObject([{isChanged: false}, {isChanged: false}]);
});
