export interface Sound {
  play(onEnded: () => void): void;
  seekTo(positionSec: number): void;
  setGain(gain: number): void;
  getPositionSec(): Promise<number>;
  /** There is no pause: iOS would restart a paused sound after an interruption. */
  release(): void;
}

/** Plays local files beside the voice, with no lock-screen item. */
export interface SoundPlayer {
  loadSound(uri: string): Promise<Sound>;
}
