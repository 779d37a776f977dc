import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import ffmpeg from '@ffmpeg-installer/ffmpeg';
import {MUSIC_TRACKS} from '@sotto/content/music';
import {DEFAULT_MUSIC_ID} from '@sotto/domain/music';
import {calculateGains, DEFAULT_MIX_SETTINGS} from '@sotto/domain/playback';
import {DEFAULT_VOICE_ID, STOCK_VOICE_IDS} from '@sotto/domain/voices';
import {beforeAll, expect, test} from 'vitest';

import {SAMPLE_SCRIPTS} from '../../dev/seed/sampleScripts';
import {createLocalSpeechSynthesizer} from '../build/buildSpeechRuntime';
import {PROJECT_ROOT} from '../projectRoot';

const GAINS = calculateGains('subliminal', DEFAULT_MIX_SETTINGS);
// A phone sends a mono file to both channels at full level.
const DUAL_MONO_FILTER = 'pan=stereo|c0=c0|c1=c0';

const voiceLufsById: Record<string, number> = {};

/** Integrated loudness (EBU R 128) after `filter`, from ffmpeg's meter rather than the one that mastered the files. */
async function measureLufs(filePath: string, filter: string) {
  const {stderr} = await promisify(execFile)(ffmpeg.path, [
    '-i',
    filePath,
    '-af',
    `${filter},ebur128=framelog=verbose`,
    '-f',
    'null',
    '-',
  ]);
  return Number(stderr.match(/I:\s+(\S+) LUFS/)?.[1]);
}

beforeAll(async () => {
  const synthesizer = await createLocalSpeechSynthesizer();
  const directory = await mkdtemp(path.join(tmpdir(), 'sotto-level-'));
  for (const voiceId of STOCK_VOICE_IDS) {
    const {audio} = await synthesizer.renderScript({
      format: {modality: 'subliminal', style: null, ending: null},
      script: SAMPLE_SCRIPTS.subliminal,
      durationSec: 60,
      voice: {kind: 'stock', voiceId},
    });
    const filePath = path.join(directory, `${voiceId}.m4a`);
    await writeFile(filePath, audio);
    voiceLufsById[voiceId] = await measureLufs(
      filePath,
      `${DUAL_MONO_FILTER},volume=${GAINS.voice}`,
    );
  }
  return () => rm(directory, {recursive: true});
}, 120_000);

test.each([
  ...STOCK_VOICE_IDS.map(voiceId => [voiceId, DEFAULT_MUSIC_ID]),
  ...MUSIC_TRACKS.filter(({id}) => id !== DEFAULT_MUSIC_ID).map(({id}) => [
    DEFAULT_VOICE_ID,
    id,
  ]),
])(
  'by default the voice %s plays 25 ±1 dB under the music %s',
  async (voiceId, musicId) => {
    const musicPath = path.join(
      PROJECT_ROOT,
      'content',
      'music',
      `${musicId}.m4a`,
    );

    const levelDb =
      voiceLufsById[voiceId] -
      (await measureLufs(musicPath, `volume=${GAINS.music}`));

    expect(Math.abs(levelDb + 25)).toBeLessThanOrEqual(1);
  },
);
