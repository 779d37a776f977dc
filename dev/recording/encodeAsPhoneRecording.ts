import {runFfmpeg} from '../../functions/src/speech/encoding/ffmpeg';
import {RECORDING_FORMAT} from '../../src/device/recorder';

/** Converts `audio` to the format that a phone records, after the ffmpeg filter graph `filter`. */
export function encodeAsPhoneRecording(
  audio: Buffer,
  filter = 'anull',
): Promise<Buffer> {
  return runFfmpeg(
    audio,
    {},
    {
      af: filter,
      ac: RECORDING_FORMAT.channelCount,
      ar: RECORDING_FORMAT.sampleRateHz,
      'b:a': RECORDING_FORMAT.bitsPerSec,
      'c:a': 'aac',
      aac_coder: 'fast',
      f: 'ipod',
    },
  );
}
