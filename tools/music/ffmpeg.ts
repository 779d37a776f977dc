import {runFfmpeg} from '../../functions/src/speech/encoding/ffmpeg';
import {SAMPLE_RATE_HZ} from './signal';
import type {Stereo} from './stereo';

const PCM_OPTIONS = {f: 'f32le', ac: 2, ar: SAMPLE_RATE_HZ};
const AAC_OPTIONS = {
  f: 'ipod',
  'c:a': 'aac',
  'b:a': '112k',
  movflags: '+faststart',
};

function interleaveChannels(audio: Stereo): Float32Array {
  return new Float32Array(2 * audio[0].length).map(
    (_, index) => audio[index % 2][Math.floor(index / 2)],
  );
}

function splitChannels(pcm: Buffer): Stereo {
  const samples = new Float32Array(new Uint8Array(pcm).buffer);
  const frames = new Float32Array(samples.length / 2);
  return [
    frames.map((_, frame) => samples[2 * frame]),
    frames.map((_, frame) => samples[2 * frame + 1]),
  ];
}

/** Applies ffmpeg's filter chain `af`, or resamples to the rate `ar`. */
export async function convertAudio(
  audio: Stereo,
  options: {af: string} | {ar: number},
): Promise<Stereo> {
  const outputOptions = {...PCM_OPTIONS, ...options};
  return splitChannels(
    await runFfmpeg(interleaveChannels(audio), PCM_OPTIONS, outputOptions),
  );
}

export function encodeTrack(audio: Stereo): Promise<Buffer> {
  return runFfmpeg(interleaveChannels(audio), PCM_OPTIONS, AAC_OPTIONS);
}
