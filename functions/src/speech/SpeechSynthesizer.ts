import type {
  ScriptLine,
  ScriptTiming,
  SessionFormat,
} from '@sotto/domain/scripts';
import type {CloneFailure} from '@sotto/domain/voiceClone';
import type {StockVoiceId} from '@sotto/domain/voices';

export type VoiceSelection =
  | {kind: 'stock'; voiceId: StockVoiceId}
  | {kind: 'clone'; serializedProfile: string};

export interface RenderRequest {
  format: SessionFormat;
  script: ScriptLine[];
  durationSec: number;
  voice: VoiceSelection;
}

export interface SpeechAudio {
  /** Voice-only mono AAC in an MP4 container. */
  audio: Buffer;
  durationSec: number;
}

export interface RenderResult extends SpeechAudio {
  timing: ScriptTiming;
}

export type EnrollmentFailure = Exclude<CloneFailure['reason'], 'interrupted'>;

export type EnrollmentResult =
  | {status: 'ready'; serializedProfile: string}
  | {status: 'failed'; failure: EnrollmentFailure; promptIndex: number};

export interface SpeechSynthesizer {
  /** Rejects when a line comes out silent. `onProgress` receives 0 to 1. */
  renderScript(
    request: RenderRequest,
    onProgress?: (progress: number) => void,
  ): Promise<RenderResult>;
  /** Speaks `text` at a conversational pace, with no added silence. */
  speakText(text: string, voiceId: StockVoiceId): Promise<SpeechAudio>;
  /** `recordings` are AAC in MP4, one for each enrollment prompt. Reports the first unusable one. */
  enrollVoice(recordings: Buffer[]): Promise<EnrollmentResult>;
}
