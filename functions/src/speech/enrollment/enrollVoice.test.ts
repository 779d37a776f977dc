import {ENROLLMENT_PROMPTS, SPOKEN_CONSENT} from '@sotto/content/voiceClone';
import {beforeAll, describe, expect, test} from 'vitest';

import {scoreSpokenText} from '../../../../dev/testing/recognizeSpeech';
import {createLocalSpeechSynthesizer} from '../../../../tools/build/buildSpeechRuntime';
import {runFfmpeg} from '../encoding/ffmpeg';
import {decodeRecording} from '../recognition/decodeRecording';
import {measurePitchRange} from '../signal/statistics';
import type {RenderResult, SpeechSynthesizer} from '../SpeechSynthesizer';
import {measurePitchHz} from './analyzeFrame';
import {analyzeRecording} from './analyzeRecording';

/** Resampling lowers pitch and formants, which makes a speaker unlike any stock voice. */
const OTHER_SPEAKER_FILTER = 'asetrate=20000';
const AFFIRMATION =
  'I trust myself to make good decisions, and I speak with confidence.';

let synthesizer: SpeechSynthesizer;
let recordings: Buffer[];

function filterRecording(recording: Buffer, filter: string) {
  return runFfmpeg(
    recording,
    {},
    {af: filter, ar: 44100, 'c:a': 'aac', f: 'ipod'},
  );
}

async function recordText(text: string) {
  const {audio} = await synthesizer.speakText(text, 'maren');
  return filterRecording(audio, OTHER_SPEAKER_FILTER);
}

async function measureMedianPitchHz(audio: Buffer) {
  const samples = await decodeRecording(audio, {startSec: 0, endSec: 15});
  const pitchesHz = Array.from({length: 500}, (_, index) =>
    measurePitchHz(samples, index * 0.03),
  );
  return measurePitchRange(pitchesHz).medianHz;
}

beforeAll(async () => {
  synthesizer = await createLocalSpeechSynthesizer();
  recordings = await Promise.all(ENROLLMENT_PROMPTS.map(recordText));
});

describe('a subliminal in an enrolled voice', () => {
  let subliminal: RenderResult;

  beforeAll(async () => {
    const result = await synthesizer.enrollVoice(recordings);
    if (result.status !== 'ready') {
      throw new Error(`Enrollment failed: ${JSON.stringify(result)}`);
    }
    subliminal = await synthesizer.renderScript({
      format: {modality: 'subliminal', style: null, ending: null},
      script: [{line: AFFIRMATION}],
      durationSec: 600,
      voice: {kind: 'clone', serializedProfile: result.serializedProfile},
    });
  });

  test("has the speaker's median pitch within 5%", async () => {
    const cloneHz = await measureMedianPitchHz(subliminal.audio);
    const speakerHz = await measureMedianPitchHz(recordings[2]);

    expect(Math.abs(cloneHz / speakerHz - 1)).toBeLessThan(0.05);
  });

  test('is intelligible', async () => {
    const {audio, timing} = subliminal;

    expect(
      await scoreSpokenText(audio, timing.lines[0], AFFIRMATION),
    ).toBeGreaterThan(0.7);
  });
});

test('enrollVoice names the first prompt that failed', async () => {
  const result = await synthesizer.enrollVoice([
    recordings[0],
    Buffer.alloc(0),
    Buffer.alloc(0),
  ]);

  expect(result).toEqual({
    status: 'failed',
    failure: 'corrupt',
    promptIndex: 1,
  });
});

describe('analyzeRecording', () => {
  test.each([
    ['silent', 'volume=0'],
    ['silent', 'volume=-50dB'],
    ['clipped', 'volume=24dB:precision=fixed'],
    ['too-long', 'apad=pad_len=1000000'],
  ])('reports %s after the filter %s', async (failure, filter) => {
    const recording = await filterRecording(recordings[1], filter);

    expect(await analyzeRecording(recording, 1)).toEqual({failure});
  });

  test.each([
    ['quiet', 'volume=-25dB'],
    ['cut off before its last sentence ends', 'atrim=end=12'],
  ])('accepts a reading that is %s', async (_, filter) => {
    const recording = await filterRecording(recordings[1], filter);

    expect(await analyzeRecording(recording, 1)).toHaveProperty('segments');
  });

  test('reports wrong-words for a reading of another prompt', async () => {
    expect(await analyzeRecording(recordings[2], 1)).toEqual({
      failure: 'wrong-words',
    });
  });

  test.each([
    ['left out', ''],
    ['negated', SPOKEN_CONSENT.replace('agree', 'do not agree')],
  ])(
    'reports consent-missing when the consent is %s',
    async (_, replacement) => {
      const recording = await recordText(
        ENROLLMENT_PROMPTS[0].replace(SPOKEN_CONSENT, replacement),
      );

      expect(await analyzeRecording(recording, 0)).toEqual({
        failure: 'consent-missing',
      });
    },
  );

  test('reports corrupt for a truncated file', async () => {
    expect(await analyzeRecording(recordings[1].subarray(0, 5000), 1)).toEqual({
      failure: 'corrupt',
    });
  });

  test.each([
    ['WAV', {f: 'wav'}],
    ['ALAC in MP4', {'c:a': 'alac', f: 'ipod'}],
  ])('reports corrupt for %s', async (_, outputOptions) => {
    const recording = await runFfmpeg(recordings[1], {t: 2}, outputOptions);

    expect(await analyzeRecording(recording, 1)).toEqual({failure: 'corrupt'});
  });

  test('reports too-long for a file over 2 MB', async () => {
    expect(
      await analyzeRecording(Buffer.alloc(2 * 1024 * 1024 + 1), 1),
    ).toEqual({failure: 'too-long'});
  });
});
