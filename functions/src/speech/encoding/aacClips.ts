// Lines are encoded as separate clips of AAC packets that start and end in digital silence. Such
// clips can be spliced, spaced with silent packets and repeated without encoding anything again.
import {calculateSum} from '@sotto/domain/pacing';

import {SAMPLE_RATE_HZ} from '../signal/speechParameters';
import {runFfmpeg} from './ffmpeg';

/** Consecutive AAC packets, each with its ADTS header. */
export interface Clip {
  bytes: Uint8Array;
  packetCount: number;
}

const PACKET_SIZE = 1024;
export const PACKET_DURATION_SEC = PACKET_SIZE / SAMPLE_RATE_HZ;
const BIT_RATE = '48k';

const LEADING_PACKET_COUNT = 1;
/** One for the encoder's delay and one for the overlap of its transform windows. */
const TRAILING_PACKET_COUNT = 2;
/** From the start of a clip to its first sample: the leading silence and the encoder's delay. */
export const CLIP_DELAY_SEC = (LEADING_PACKET_COUNT + 1) * PACKET_DURATION_SEC;

/** An ADTS header (AAC-LC, 24 kHz, mono, 11 bytes) and a channel element with no spectral data. */
const SILENT_PACKET = Buffer.from('fff15840017ffc01182007', 'hex');

/** The length is in bits 30 to 42 of the ADTS header, and includes the header. */
function readPacketLength(stream: Buffer, offset: number): number {
  return Math.floor(stream.readUIntBE(offset + 3, 3) / 2 ** 5) % 2 ** 13;
}

function splitStream(stream: Buffer, packetCounts: number[]): Clip[] {
  let offset = 0;
  return packetCounts.map(packetCount => {
    const startOffset = offset;
    for (let index = 0; index < packetCount; index++) {
      offset += readPacketLength(stream, offset);
    }
    return {bytes: stream.subarray(startOffset, offset), packetCount};
  });
}

/** Encodes each waveform as a clip, all in one ffmpeg process. */
export async function encodeClips(waveforms: Float32Array[]): Promise<Clip[]> {
  const packetCounts = waveforms.map(
    ({length}) =>
      LEADING_PACKET_COUNT +
      Math.ceil(length / PACKET_SIZE) +
      TRAILING_PACKET_COUNT,
  );
  const samples = new Float32Array(calculateSum(packetCounts) * PACKET_SIZE);
  waveforms.forEach((waveform, index) => {
    const startPacket =
      calculateSum(packetCounts.slice(0, index)) + LEADING_PACKET_COUNT;
    samples.set(waveform, startPacket * PACKET_SIZE);
  });
  const stream = await runFfmpeg(
    samples,
    {f: 'f32le', ar: SAMPLE_RATE_HZ, ac: 1},
    {
      'c:a': 'aac',
      aac_coder: 'fast',
      'b:a': BIT_RATE,
      flags: '+bitexact',
      f: 'adts',
    },
  );
  return splitStream(stream, packetCounts);
}

export function createSilentClip(packetCount: number): Clip {
  return {
    bytes: Buffer.alloc(packetCount * SILENT_PACKET.length, SILENT_PACKET),
    packetCount,
  };
}

export function joinClips(clips: Clip[]): Clip {
  return {
    bytes: Buffer.concat(clips.map(({bytes}) => bytes)),
    packetCount: calculateSum(clips.map(({packetCount}) => packetCount)),
  };
}

/** Copies the packets into an MP4 container. */
export function muxClip({bytes}: Clip): Promise<Buffer> {
  return runFfmpeg(
    bytes,
    {f: 'aac'},
    {c: 'copy', 'bsf:a': 'aac_adtstoasc', movflags: '+faststart', f: 'ipod'},
  );
}
