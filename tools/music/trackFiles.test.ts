import {execFile} from 'node:child_process';
import {stat} from 'node:fs/promises';
import {promisify} from 'node:util';

import ffmpeg from '@ffmpeg-installer/ffmpeg';
import {MUSIC_TRACKS} from '@sotto/content/music';
import {DEFAULT_MUSIC_ID, MUSIC_CROSSFADE_SEC} from '@sotto/domain/music';
import {beforeAll, describe, expect, test} from 'vitest';

import {getTrackPath} from './trackPath';
import {COMPOSITIONS} from './tracks';

const SHORT_TERM_WINDOW_SEC = 3;
const READINGS_PER_SEC = 10;
const SEAM_EXCERPT_SEC = 10;

/** Uses ffmpeg's EBU R128 meter, which is independent of the meter that set the gain. */
async function measureAudio(inputArguments: string[], filters: string[]) {
  const {stderr: log} = await promisify(execFile)(ffmpeg.path, [
    ...['-nostdin', '-nostats', ...inputArguments],
    ...['-filter_complex', filters.join(';'), '-f', 'null', '-'],
  ]);
  const summary = log.slice(log.lastIndexOf('Summary:'));
  const readingsLufs = [...log.matchAll(/ S: *(\S+)/g)].map(match =>
    Number(match[1]),
  );
  return {
    log,
    durationSec: readingsLufs.length / READINGS_PER_SEC,
    integratedLufs: Number(/I: +(\S+)/.exec(summary)?.[1]),
    rangeLu: Number(/LRA: +(\S+)/.exec(summary)?.[1]),
    truePeakDb: Number(/Peak: +(\S+)/.exec(summary)?.[1]),
    // Omits the windows that overlap the first fade-in or the last fade-out.
    shortTermLufs: readingsLufs.slice(
      (MUSIC_CROSSFADE_SEC + SHORT_TERM_WINDOW_SEC) * READINGS_PER_SEC,
      -MUSIC_CROSSFADE_SEC * READINGS_PER_SEC,
    ),
  };
}

/** Mixes the end of a track with its start, which begins `timingErrorSec` after the fade-out does. */
function measureSeam(
  trackPath: string,
  durationSec: number,
  timingErrorSec: number,
) {
  const delayMs =
    1000 * (SEAM_EXCERPT_SEC - MUSIC_CROSSFADE_SEC + timingErrorSec);
  return measureAudio(
    [
      ...['-ss', `${durationSec - SEAM_EXCERPT_SEC}`, '-i', trackPath],
      ...['-t', `${SEAM_EXCERPT_SEC}`, '-i', trackPath],
    ],
    [
      '[0]apad[end]',
      `[1]adelay=${delayMs}|${delayMs}[start]`,
      '[end][start]amerge,pan=stereo|c0=c0+c2|c1=c1+c3,ebur128',
    ],
  );
}

test('the default track is listed first', () => {
  expect(MUSIC_TRACKS[0].id).toBe(DEFAULT_MUSIC_ID);
});

test('every listed track has a composition', () => {
  expect(Object.keys(COMPOSITIONS)).toEqual(MUSIC_TRACKS.map(({id}) => id));
});

describe.each(MUSIC_TRACKS)('$id', ({id, durationSec}) => {
  const trackPath = getTrackPath(id);
  let track: Awaited<ReturnType<typeof measureAudio>>;

  beforeAll(async () => {
    track = await measureAudio(['-i', trackPath], ['ebur128=peak=true']);
  });

  test('is stereo AAC', () => {
    expect(track.log).toMatch(/Audio: aac .* stereo/);
  });

  test('is smaller than 2.3 MB', async () => {
    expect((await stat(trackPath)).size).toBeLessThan(2_300_000);
  });

  test('has its listed duration', () => {
    expect(track.durationSec).toBeCloseTo(durationSec, 1);
  });

  test('lasts at least 2 minutes', () => {
    expect(track.durationSec).toBeGreaterThanOrEqual(120);
  });

  test('has an integrated loudness of -18 ± 0.5 LUFS', () => {
    expect(Math.abs(track.integratedLufs + 18)).toBeLessThanOrEqual(0.5);
  });

  test('has a true peak of at most -1 dBTP', () => {
    expect(track.truePeakDb).toBeLessThanOrEqual(-1);
  });

  test('has a loudness range of at most 7 LU', () => {
    expect(track.rangeLu).toBeLessThanOrEqual(7);
  });

  // At their midpoint, equal-power fades sum to +1.8 dB when 1 s early and to -3 dB when 1 s late.
  test.each([
    {timingErrorSec: -1, toleranceLu: 2},
    {timingErrorSec: 0, toleranceLu: 1},
    {timingErrorSec: 1, toleranceLu: 3},
  ])(
    'loops within $toleranceLu LU of its short-term range at timingErrorSec=$timingErrorSec',
    async ({timingErrorSec, toleranceLu}) => {
      const seam = await measureSeam(trackPath, durationSec, timingErrorSec);

      const dipLu =
        Math.min(...track.shortTermLufs) - Math.min(...seam.shortTermLufs);
      const riseLu =
        Math.max(...seam.shortTermLufs) - Math.max(...track.shortTermLufs);
      expect(seam.shortTermLufs).not.toHaveLength(0);
      expect(Math.max(dipLu, riseLu)).toBeLessThanOrEqual(toleranceLu);
    },
  );
});
