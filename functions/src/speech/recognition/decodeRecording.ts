import {runFfmpeg} from '../encoding/ffmpeg';
import {SAMPLE_RATE_HZ} from '../signal/speechParameters';

export interface TimeRange {
  startSec: number;
  endSec: number;
}

/**
 * Decodes part of an AAC recording in MP4 to mono samples at SAMPLE_RATE_HZ, and rejects any other
 * input. Uploads are untrusted, so the demuxer and decoder are fixed and the range bounds the output.
 */
export async function decodeRecording(
  recording: Uint8Array,
  {startSec, endSec}: TimeRange,
): Promise<Float32Array> {
  const bytes = await runFfmpeg(
    recording,
    {f: 'mov', codec_whitelist: 'aac', ss: startSec.toFixed(3)},
    {
      map: '0:a:0',
      t: (endSec - startSec).toFixed(3),
      ac: 1,
      ar: SAMPLE_RATE_HZ,
      f: 'f32le',
    },
  );
  // Copied because typed arrays need 4-byte alignment.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
