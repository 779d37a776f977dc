import type {GlobalOptions} from 'firebase-functions/v2';

export type RuntimeOptions = Pick<
  GlobalOptions,
  'memory' | 'cpu' | 'concurrency' | 'timeoutSeconds' | 'maxInstances'
>;

export const DEFAULT_RUNTIME: RuntimeOptions = {
  memory: '512MiB',
  maxInstances: 50,
};

/** For long work that no caller waits for. */
export const BACKGROUND_RUNTIME: RuntimeOptions = {
  ...DEFAULT_RUNTIME,
  timeoutSeconds: 540,
};

/** For functions that hold whole audio files in memory. At the default concurrency of 80 they would run out of it. */
export const FILE_RUNTIME: RuntimeOptions = {
  memory: '1GiB',
  concurrency: 8,
  maxInstances: 200,
};

/** For functions that load the sentence encoder. */
export const TEXT_RUNTIME: RuntimeOptions = {
  memory: '1GiB',
  concurrency: 8,
  maxInstances: 100,
};

export const SPEECH_TIMEOUT_SEC = 300;

/** For functions that synthesize speech or enroll a voice. */
export const SPEECH_RUNTIME: RuntimeOptions = {
  memory: '2GiB',
  cpu: 4,
  concurrency: 1,
  timeoutSeconds: SPEECH_TIMEOUT_SEC,
  maxInstances: 50,
};
