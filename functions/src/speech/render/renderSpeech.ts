import {AppError} from '@sotto/domain/errors';
import {splitIntoBatches} from '@sotto/domain/lists';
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
import {replacePhones, type Sentence} from '../text/sentence';
import type {WorkerPool} from '../workerPool';
import {assembleSession, type RenderedLine} from './assembleSession';
import type {LineDelivery} from './synthesizeLine';
import {findSpeedUps} from './timeline';

/** Large enough to amortize starting ffmpeg, small enough to keep all threads busy to the end. */
const BATCH_LINE_COUNT = 6;
const TRANSCRIPTION_THREAD_COUNT = 2;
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

/** The dictionary and the tagger each take a quarter of a second to load, so they get a thread each. */
async function transcribeInParallel(
  pool: WorkerPool,
  texts: string[],
): Promise<Sentence[][]> {
  const [lines, replacements] = await Promise.all([
    pool.runTask('pronounceTexts', texts),
    pool.runTask('resolveTextHeteronyms', texts),
  ]);
  return replacePhones(lines, replacements);
}

/** The threads that do not transcribe start and load the voice meanwhile. */
async function prepareScript(
  pool: WorkerPool,
  {script, voice}: RenderRequest,
): Promise<Sentence[][]> {
  const batchCount = Math.ceil(script.length / BATCH_LINE_COUNT);
  const idleThreadCount =
    Math.min(pool.threadCount, batchCount) - TRANSCRIPTION_THREAD_COUNT;
  const [lines] = await Promise.all([
    transcribeInParallel(
      pool,
      script.map(({line}) => line),
    ),
    ...Array.from({length: idleThreadCount}, () =>
      pool.runTask('preloadVoice', voice),
    ),
  ]);
  return lines;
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
  const transcripts = await prepareScript(pool, request);
  const lineDurationsSec = await pool.runTask('measureLineDurationsSec', {
    voice,
    lines: transcripts,
  });
  const speechDurationsSec = lineDurationsSec.map(
    (lineSec, index) => lineSec / tempos[index],
  );
  const speedUps = findSpeedUps(
    script,
    speechDurationsSec,
    estimateLineDurationsSec(script, format),
    durationSec,
  );
  const deliveries = transcripts.map((sentences, index) => ({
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
  const [sentences] = await transcribeInParallel(pool, [text]);
  if (sentences.length === 0) {
    throw new AppError('line-unspeakable', 'Parameter text has no words');
  }
  const [{clip}] = await renderInBatches(pool, voice, [
    {sentences, tempo: CONVERSATION_TEMPO, speedUp: 1},
  ]);
  return createSpeechAudio(clip);
}
