import {MUSIC_CROSSFADE_SEC} from '@sotto/domain/music';

import type {Sound} from '../../device/soundPlayer';

/** Loops a track until released. AAC leaves a gap when looped, so each copy starts over the fade-out of the last. */
export class MusicLoop {
  private readonly copies = new Set<Sound>();
  /** Null while the next copy loads. */
  private newestCopy: Sound | null = null;
  private gain = 0;
  private isReleased = false;

  constructor(
    private readonly loadCopy: () => Promise<Sound>,
    private readonly durationSec: number,
    public positionSec: number,
  ) {}

  async startCopy(): Promise<void> {
    this.newestCopy = null;
    const copy = await this.loadCopy();
    if (this.isReleased) {
      return copy.release();
    }
    this.copies.add(copy);
    this.newestCopy = copy;
    copy.setGain(this.gain);
    copy.seekTo(this.positionSec);
    copy.play(() => {
      this.copies.delete(copy);
      copy.release();
    });
  }

  /** Call on every progress tick. */
  async continueLoop(): Promise<void> {
    const copy = this.newestCopy;
    if (!copy) {
      return;
    }
    const positionSec = this.copies.has(copy)
      ? await copy.getPositionSec()
      : this.durationSec;
    if (copy !== this.newestCopy) {
      return;
    }
    const isFadingOut = positionSec >= this.durationSec - MUSIC_CROSSFADE_SEC;
    this.positionSec = isFadingOut ? 0 : positionSec;
    if (isFadingOut) {
      await this.startCopy();
    }
  }

  setGain(gain: number): void {
    if (gain !== this.gain) {
      this.gain = gain;
      this.copies.forEach(copy => copy.setGain(gain));
    }
  }

  release(): void {
    this.isReleased = true;
    this.copies.forEach(copy => copy.release());
  }
}
