import {createLoader} from '../text/createLoader';
import type {SpeechSynthesizer} from './SpeechSynthesizer';

interface SpeechSynthesizerOptions {
  /** Holds the bundled worker and the voice files, as written by `buildSpeechRuntime`. */
  runtimeDirectory: string;
}

async function loadSynthesizer(
  runtimeDirectory: string,
): Promise<SpeechSynthesizer> {
  const {createWorkerPool} = await import('./workerPool');
  const {renderScript, speakText} = await import('./render/renderSpeech');
  const pool = createWorkerPool(runtimeDirectory);
  return {
    renderScript: (request, onProgress) =>
      renderScript(pool, request, onProgress),
    speakText: (text, voiceId) => speakText(pool, text, voiceId),
    async enrollVoice(recordings) {
      const {enrollVoice} = await import('./enrollment/enrollVoice');
      return enrollVoice(pool, recordings);
    },
  };
}

/** Loads nothing until its first use, because every function creates it at cold start. */
export function createSpeechSynthesizer({
  runtimeDirectory,
}: SpeechSynthesizerOptions): SpeechSynthesizer {
  const getSynthesizer = createLoader(() => loadSynthesizer(runtimeDirectory));

  return {
    renderScript: async (request, onProgress) =>
      (await getSynthesizer()).renderScript(request, onProgress),
    speakText: async (text, voiceId) =>
      (await getSynthesizer()).speakText(text, voiceId),
    enrollVoice: async recordings =>
      (await getSynthesizer()).enrollVoice(recordings),
  };
}
