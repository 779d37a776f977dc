import {spawnSync} from 'node:child_process';

import ffmpeg from '@ffmpeg-installer/ffmpeg';
import {
  calculateSum,
  estimateMinimumDurationSec,
  estimateSpokenDurationSec,
} from '@sotto/domain/pacing';
import type {SessionFormat} from '@sotto/domain/scripts';
import {STOCK_VOICE_IDS} from '@sotto/domain/voices';
import {beforeAll, describe, expect, test} from 'vitest';

import {scoreSpokenText} from '../../../dev/testing/recognizeSpeech';
import {createLocalSpeechSynthesizer} from '../../../tools/build/buildSpeechRuntime';
import {decodeRecording} from './recognition/decodeRecording';
import {measurePeak} from './signal/levels';
import {SAMPLE_RATE_HZ} from './signal/speechParameters';
import type {
  RenderRequest,
  RenderResult,
  SpeechSynthesizer,
} from './SpeechSynthesizer';

const MEDITATION: SessionFormat = {
  modality: 'meditation',
  style: 'calm',
  ending: null,
};
const SCRIPT = [
  {line: 'Find a comfortable position, and gently close your eyes.'},
  {line: 'Notice the weight of your body resting on the ground.'},
  {line: 'There is nothing you need to do right now.'},
];

let synthesizer: SpeechSynthesizer;

function renderSession(
  overrides: Partial<RenderRequest>,
  onProgress?: (progress: number) => void,
) {
  return synthesizer.renderScript(
    {
      format: MEDITATION,
      script: SCRIPT,
      durationSec: 30,
      voice: {kind: 'stock', voiceId: 'wren'},
      ...overrides,
    },
    onProgress,
  );
}

/** Uses ffmpeg's meter, which is independent of the one that set the gain. */
function measureLevels(audio: Buffer) {
  const {stderr} = spawnSync(
    ffmpeg.path,
    ['-i', '-', '-af', 'ebur128=peak=true', '-f', 'null', '-'],
    {input: audio},
  );
  const [, summary] = stderr.toString().split('Summary:');
  return {
    loudnessLufs: Number(/I: +(\S+)/.exec(summary)?.[1]),
    truePeakDb: Number(/Peak: +(\S+)/.exec(summary)?.[1]),
  };
}

async function measureDecodedDurationSec(audio: Buffer) {
  const samples = await decodeRecording(audio, {startSec: 0, endSec: 3600});
  return samples.length / SAMPLE_RATE_HZ;
}

beforeAll(async () => {
  synthesizer = await createLocalSpeechSynthesizer();
});

describe.each(STOCK_VOICE_IDS)('a session voiced by %s', voiceId => {
  let session: RenderResult;

  beforeAll(async () => {
    session = await renderSession({voice: {kind: 'stock', voiceId}});
  });

  test('has a loudness of -18 ± 1 LUFS', () => {
    expect(
      Math.abs(measureLevels(session.audio).loudnessLufs + 18),
    ).toBeLessThanOrEqual(1);
  });

  test('has a true peak of at most -1 dBTP', () => {
    expect(measureLevels(session.audio).truePeakDb).toBeLessThanOrEqual(-1);
  });

  test('says a line between its start and its end', async () => {
    expect(
      await scoreSpokenText(
        session.audio,
        session.timing.lines[1],
        SCRIPT[1].line,
      ),
    ).toBeGreaterThan(0.7);
  });

  test('speaks for the estimated time within 10%', () => {
    const spokenSec = calculateSum(
      session.timing.lines.map(({startSec, endSec}) => endSec - startSec),
    );

    expect(
      Math.abs(spokenSec / estimateSpokenDurationSec(SCRIPT, MEDITATION) - 1),
    ).toBeLessThan(0.1);
  });
});

describe('a short script in a long session', () => {
  let session: RenderResult;

  beforeAll(async () => {
    session = await renderSession({durationSec: 300});
  });

  test('has the requested length', async () => {
    expect(await measureDecodedDurationSec(session.audio)).toBeCloseTo(300, 0);
  });

  test('is digitally silent across the splices between lines', async () => {
    const [first, second] = session.timing.lines;

    const samples = await decodeRecording(session.audio, {
      startSec: first.endSec + 0.3,
      endSec: second.startSec - 0.05,
    });

    expect(measurePeak(samples)).toBeLessThan(2 ** -15);
  });

  test('does not say one line at the time of another', async () => {
    expect(
      await scoreSpokenText(
        session.audio,
        session.timing.lines[1],
        SCRIPT[2].line,
      ),
    ).toBeLessThan(0.5);
  });
});

describe('a subliminal', () => {
  let session: RenderResult;

  beforeAll(async () => {
    session = await renderSession({
      format: {modality: 'subliminal', style: null, ending: null},
      durationSec: 600,
    });
  });

  test('has the requested length', async () => {
    expect(await measureDecodedDurationSec(session.audio)).toBeCloseTo(600, 0);
  });

  test('repeats a line at multiples of cycleDurationSec', async () => {
    const offsetSec = 20 * (session.timing.cycleDurationSec ?? NaN);
    const {startSec, endSec} = session.timing.lines[1];
    const range = {startSec: startSec + offsetSec, endSec: endSec + offsetSec};

    expect(
      await scoreSpokenText(session.audio, range, SCRIPT[1].line),
    ).toBeGreaterThan(0.7);
  });
});

test.each([
  ['slow words', 'Strengths stretch, screeched scrounged squirrels.'],
  ['numbers', '$777,777.77 at 7:17pm'],
  ['spelled-out letters', 'AWWWW OWXWW EWQWW'],
  ['one letter', 'a'],
])(
  'a script of %s fits the shortest length that admits it',
  async (_, line) => {
    const script = [{line}, {line}];
    const durationSec = estimateMinimumDurationSec(script, MEDITATION);

    const {audio} = await renderSession({script, durationSec});

    expect(await measureDecodedDurationSec(audio)).toBeCloseTo(durationSec, 0);
  },
);

test('a script that is too long is refused', async () => {
  await expect(renderSession({durationSec: 10})).rejects.toMatchObject({
    code: 'script-too-long',
  });
});

test('a line that cannot be spoken is named', async () => {
  await expect(
    renderSession({script: [...SCRIPT, {line: '🌙'}]}),
  ).rejects.toMatchObject({
    code: 'line-unspeakable',
    details: {lineIndex: 3},
  });
});

test('progress is reported for each batch of lines', async () => {
  const progressValues: number[] = [];

  await renderSession({script: Array(12).fill({line: 'Rest.'})}, progress =>
    progressValues.push(progress),
  );

  expect(progressValues).toEqual([0.5, 1]);
});

test('a render is unaffected by a concurrent one', async () => {
  const {audio: expectedAudio} = await renderSession({});

  const [, {audio}] = await Promise.all([
    renderSession({voice: {kind: 'stock', voiceId: 'ellis'}}),
    renderSession({}),
  ]);

  expect(audio.equals(expectedAudio)).toBe(true);
});

test('speakText says the text', async () => {
  const {audio, durationSec} = await synthesizer.speakText(
    SCRIPT[2].line,
    'rowan',
  );

  expect(
    await scoreSpokenText(
      audio,
      {startSec: 0, endSec: durationSec},
      SCRIPT[2].line,
    ),
  ).toBeGreaterThan(0.7);
});

test('speakText refuses text with no words', async () => {
  await expect(synthesizer.speakText('…', 'rowan')).rejects.toMatchObject({
    code: 'line-unspeakable',
  });
});
