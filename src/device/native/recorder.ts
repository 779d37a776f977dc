import {
  AudioEncoderAndroidType,
  type AudioSet,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  Sound,
} from 'react-native-nitro-sound';

import {
  type Recorder,
  RECORDING_FORMAT,
  RECORDING_PROGRESS_INTERVAL_SEC,
} from '../recorder';
import {createParentDirectory, resolvePath} from './files';

// iOS takes the container from the file's extension.
const AUDIO_SET: AudioSet = {
  AudioChannels: RECORDING_FORMAT.channelCount,
  AudioSamplingRate: RECORDING_FORMAT.sampleRateHz,
  AudioEncodingBitRate: RECORDING_FORMAT.bitsPerSec,
  AVFormatIDKeyIOS: 'aac',
  // This source has no gain control or noise suppression, which would alter the voice.
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
};
const IS_METERING_ENABLED = true;

export function createNativeRecorder(): Recorder {
  return {
    async startRecording(path, onProgress) {
      await createParentDirectory(path);
      Sound.setSubscriptionDuration(RECORDING_PROGRESS_INTERVAL_SEC);
      Sound.addRecordBackListener(({currentPosition, currentMetering}) =>
        onProgress({
          elapsedSec: currentPosition / 1000,
          levelDb: currentMetering ?? -Infinity,
        }),
      );
      await Sound.startRecorder(
        resolvePath(path),
        AUDIO_SET,
        IS_METERING_ENABLED,
      );
    },
    async stopRecording() {
      Sound.removeRecordBackListener();
      await Sound.stopRecorder();
    },
  };
}
