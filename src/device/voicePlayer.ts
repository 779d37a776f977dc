import type {Modality} from '@sotto/domain/scripts';

import type {Unsubscribe} from './subscription';

export const PROGRESS_INTERVAL_SEC = 0.25;
export const SKIP_INTERVAL_SEC = 15;

export interface VoiceTrack {
  uri: string;
  title: string;
  subtitle: string;
  /** Selects the lock-screen artwork. */
  modality: Modality;
  durationSec: number;
}

export interface AudioSessionOptions {
  isMixing: boolean;
  /** Whether the lock screen offers scrubbing and skips. */
  isSeekable: boolean;
}

export interface VoiceEvents {
  /** Fires while the voice plays, also in the background, where JS timers may not run. */
  progress(positionSec: number): void;
  ended(): void;
  failed(): void;
  /** The voice has paused, for example because headphones were unplugged. */
  paused(): void;
  interruptionBegan(): void;
  /** Fires only when the system allows playback to resume. */
  interruptionEnded(): void;
  remotePlay(): void;
  remotePause(): void;
  remoteSeek(positionSec: number): void;
  remoteSkip(offsetSec: number): void;
}

/** Plays one track and owns the lock screen. Commands run in call order, and one that fails emits `failed`. */
export interface VoicePlayer {
  /** Also sets the system's audio category to playback. */
  configureSession(options: AudioSessionOptions): Promise<void>;
  /** The previous track must have been unloaded. */
  loadTrack(track: VoiceTrack): void;
  /** Stops the voice and clears the lock screen. */
  unloadTrack(): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setGain(gain: number): void;
  on<Name extends keyof VoiceEvents>(
    name: Name,
    listener: VoiceEvents[Name],
  ): Unsubscribe;
}
