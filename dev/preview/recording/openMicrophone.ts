import {callDevAction} from '../../fakes/callDevAction';
import {decodeBase64, encodeBase64} from '../base64';
import {LAUNCHER_URL} from '../settings';
import {type AudioInput, METER_SAMPLE_COUNT} from './AudioInput';

export async function openMicrophone(): Promise<AudioInput> {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, {
    fftSize: METER_SAMPLE_COUNT,
  });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const mediaRecorder = new MediaRecorder(stream);
  const recordedAudio = new Promise<Blob>(resolve => {
    mediaRecorder.ondataavailable = event => resolve(event.data);
  });
  mediaRecorder.start();

  return {
    readSamples() {
      const samples = new Float32Array(METER_SAMPLE_COUNT);
      analyser.getFloatTimeDomainData(samples);
      return samples;
    },
    async closeInput(elapsedSec) {
      mediaRecorder.stop();
      stream.getTracks().forEach(track => track.stop());
      await audioContext.close();
      const convertedBase64 = await callDevAction<string>(
        LAUNCHER_URL,
        'convertRecording',
        {audioBase64: await encodeBase64(await recordedAudio)},
      );
      return {audio: decodeBase64(convertedBase64), durationSec: elapsedSec};
    },
  };
}
