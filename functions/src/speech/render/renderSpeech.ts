import {AppError} from '@sotto/domain/errors';
import {
  estimateLineDurationsSec,
  estimateMinimumDurationSec,
  findUnspeakableLineIndex,
  getLineTempos,
} from '@sotto/domain/pacing';
import type {StockVoiceId} from '@sotto/domain/voices';

import {muxClip, PACKET_DURATION_SEC, type Clip} from '../encoding/aacClips';
import type {
  RenderRequest,
  RenderResult,
  SpeechAudio,
  VoiceSelection,
} from '../SpeechSynthesizer';
import {splitIntoBatches} from '../splitIntoBatches';
import type {PreparedLine} from '../worker';
import type {WorkerPool} from '../workerPool';
import {assembleSession, type RenderedLine} from './assembleSession';
import type {LineDelivery} from './synthesizeLine';
import {findSpeedUps} from './timeline';

/** Large enough to amortize starting ffmpeg, small enough to keep all threads busy to the end. */
const BATCH_LINE_COUNT = 6;
const CONVERSATION_TEMPO = 1.08;

function assertRenderable({script, format, durationSec}: RenderRequest): void {
  const lineIndex = findUnspeakableLineIndex(script);
  if (lineIndex !== null) {
    throw new AppError(
      'line-unspeakable',
      `Line at lineIndex=${lineIndex} has no words or has non-Latin text`,
      {lineIndex},
    );
  }
  const minimumDurationSec = estimateMinimumDurationSec(script, format);
  if (minimumDurationSec > durationSec) {
    throw new AppError(
      'script-too-long',
      `Script is too long: minimumDurationSec=${Math.ceil(minimumDurationSec)} exceeds durationSec=${durationSec}`,
    );
  }
}

/** One thread loads the dictionaries and transcribes, while the others start and load the voice. */
async function prepareScript(
  pool: WorkerPool,
  {script, voice}: RenderRequest,
): Promise<PreparedLine[]> {
  const batchCount = Math.ceil(script.length / BATCH_LINE_COUNT);
  const [preparedLines] = await Promise.all([
    pool.runTask('prepareLines', {voice, texts: script.map(({line}) => line)}),
    ...Array.from({length: Math.min(pool.threadCount, batchCount) - 1}, () =>
      pool.runTask('preloadVoice', voice),
    ),
  ]);
  return preparedLines;
}

async function renderInBatches(
  pool: WorkerPool,
  voice: VoiceSelection,
  deliveries: LineDelivery[],
  onProgress?: (progress: number) => void,
): Promise<RenderedLine[]> {
  let renderedCount = 0;
  const batches = await Promise.all(
    splitIntoBatches(deliveries, BATCH_LINE_COUNT).map(async batch => {
      const lines = await pool.runTask('renderLines', {
        voice,
        deliveries: batch,
      });
      renderedCount += lines.length;
      onProgress?.(renderedCount / deliveries.length);
      return lines;
    }),
  );
  return batches.flat();
}

async function createSpeechAudio(clip: Clip): Promise<SpeechAudio> {
  return {
    audio: await muxClip(clip),
    durationSec: clip.packetCount * PACKET_DURATION_SEC,
  };
}

export async function renderScript(
  pool: WorkerPool,
  request: RenderRequest,
  onProgress?: (progress: number) => void,
): Promise<RenderResult> {
  assertRenderable(request);
  const {script, format, voice, durationSec} = request;
  const tempos = getLineTempos(script, format);
  const preparedLines = await prepareScript(pool, request);
  const speechDurationsSec = preparedLines.map(
    (line, index) => line.durationSec / tempos[index],
  );
  const speedUps = findSpeedUps(
    script,
    speechDurationsSec,
    estimateLineDurationsSec(script, format),
    durationSec,
  );
  const deliveries = preparedLines.map(({sentences}, index) => ({
    sentences,
    tempo: tempos[index],
    speedUp: speedUps[index],
  }));

  const lines = await renderInBatches(pool, voice, deliveries, onProgress);
  const {clip, timing} = assembleSession(request, lines);
  return {...(await createSpeechAudio(clip)), timing};
}

export async function speakText(
  pool: WorkerPool,
  text: string,
  voiceId: StockVoiceId,
): Promise<SpeechAudio> {
  const voice: VoiceSelection = {kind: 'stock', voiceId};
  const [{sentences}] = await pool.runTask('prepareLines', {
    voice,
    texts: [text],
  });
  if (sentences.length === 0) {
    throw new AppError('line-unspeakable', 'Parameter text has no words');
  }
  const [{clip}] = await renderInBatches(pool, voice, [
    {sentences, tempo: CONVERSATION_TEMPO, speedUp: 1},
  ]);
  return createSpeechAudio(clip);
}
