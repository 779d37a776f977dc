import type {EpochMs} from '@sotto/domain/schemas';
import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../../device/subscription';
import type {AccountScope} from '../AccountScope';
import type {DownloadManager} from '../downloads/DownloadManager';
import {getErrorMessage} from '../errors/getErrorMessage';
import {ObservableState} from '../ObservableState';
import {Mixer} from './Mixer';
import type {PlayableItem} from './PlayableItem';
import {IDLE_STATE, isTrackLoaded, type PlaybackState} from './playbackState';
import {PlaybackTimers} from './PlaybackTimers';
import {readStartState, saveResumePoint} from './resumePoints';

const SAVE_INTERVAL_SEC = 10;
/** Keeps any two listeners of a live event within a second of each other. */
const MAX_LIVE_DRIFT_SEC = 0.4;
/** A slow seek causes drift itself, so corrections are spaced out. */
const DRIFT_CORRECTION_INTERVAL_MS = 10_000;

export interface ItemCompletion {
  item: PlayableItem;
  startedAtMs: EpochMs;
}

/** Plays one item at a time. It needs no mounted screen, so it also works with the phone locked. */
export class PlaybackController {
  readonly state = new ObservableState(IDLE_STATE);
  readonly timers: PlaybackTimers;
  readonly mixer: Mixer;
  private readonly events = createNanoEvents<{
    completed(completion: ItemCompletion): void;
  }>();
  /** Changes on every unload, so that a load which was overtaken can tell. */
  private loadNumber = 0;
  private driftCorrectedAtMs = 0;

  constructor(
    private readonly scope: AccountScope,
    private readonly downloads: DownloadManager,
  ) {
    this.timers = new PlaybackTimers(scope.clock, this.state);
    this.mixer = new Mixer(scope, downloads, this.state, this.timers);
  }

  /** Never rejects: a failure becomes the state's `errorMessage`. */
  async playItem(item: PlayableItem): Promise<void> {
    if (
      item.id === this.state.current.item?.id &&
      isTrackLoaded(this.state.current)
    ) {
      this.state.update({item});
      return this.play();
    }
    this.stop();
    const {loadNumber} = this;
    this.state.update({
      item,
      status: 'loading',
      startedAtMs: this.scope.clock.getNow(),
    });
    try {
      const startState = await readStartState(this.scope, item);
      const uri = await this.downloads.downloadAudio(item.audioPath);
      if (loadNumber === this.loadNumber) {
        this.mixer.configureSession();
        this.scope.voicePlayer.loadTrack({...item, uri});
        this.scope.voicePlayer.seekTo(startState.positionSec);
        this.state.update({...startState, status: 'paused'});
        if (!startState.isAwaitingRating) {
          this.play();
        }
      }
    } catch (error) {
      if (loadNumber === this.loadNumber) {
        this.handleFailure(error);
      }
    }
  }

  play(): void {
    const {item, status} = this.state.current;
    if (!item || status !== 'paused') {
      return;
    }
    if (item.getLiveOffsetSec) {
      const offsetSec = item.getLiveOffsetSec();
      if (offsetSec >= item.durationSec) {
        return this.unloadTrack({status: 'completed'});
      }
      this.setPosition(offsetSec);
    }
    this.timers.clearIfExpired();
    this.scope.voicePlayer.play();
    this.state.update({
      status: 'playing',
      isAwaitingRating: false,
      musicErrorMessage: null,
    });
  }

  pause(): void {
    if (isTrackLoaded(this.state.current)) {
      this.scope.voicePlayer.pause();
      this.handlePaused();
    }
  }

  stop(): void {
    this.savePosition();
    this.discardItem();
  }

  /** Stops without writing to storage, which sign-out may already have cleared. */
  discardItem(): void {
    this.unloadTrack(IDLE_STATE);
  }

  seekTo(positionSec: number): void {
    const {item} = this.state.current;
    if (item && item.kind !== 'live' && isTrackLoaded(this.state.current)) {
      this.setPosition(Math.min(positionSec, item.durationSec));
    }
  }

  skipBy(offsetSec: number): void {
    this.seekTo(this.state.current.positionSec + offsetSec);
  }

  onItemCompleted(listener: (completion: ItemCompletion) => void): Unsubscribe {
    return this.events.on('completed', listener);
  }

  handleProgress(positionSec: number): void {
    const {status, positionSec: previousSec} = this.state.current;
    if (status !== 'playing') {
      return;
    }
    this.state.update({positionSec});
    this.correctLiveDrift();
    if (this.timers.hasExpired()) {
      this.pause();
      this.timers.clearIfExpired();
    } else if (
      Math.floor(positionSec / SAVE_INTERVAL_SEC) !==
      Math.floor(previousSec / SAVE_INTERVAL_SEC)
    ) {
      this.savePosition();
    }
  }

  handlePaused(): void {
    if (this.state.current.status === 'playing') {
      this.state.update({status: 'paused'});
      this.savePosition();
    }
  }

  handleEnded(): void {
    const {item, repeat, startedAtMs, status} = this.state.current;
    if (!item || !isTrackLoaded(this.state.current)) {
      return;
    }
    if (repeat) {
      this.setPosition(0);
      if (status === 'playing') {
        this.scope.voicePlayer.play();
      }
    } else {
      this.state.update({positionSec: item.durationSec});
      this.savePosition();
      this.unloadTrack({status: 'completed'});
    }
    this.events.emit('completed', {item, startedAtMs});
  }

  handleFailure(error: unknown): void {
    this.unloadTrack({status: 'failed', errorMessage: getErrorMessage(error)});
  }

  private correctLiveDrift(): void {
    const {item, positionSec} = this.state.current;
    if (!item?.getLiveOffsetSec) {
      return;
    }
    const offsetSec = Math.min(item.getLiveOffsetSec(), item.durationSec);
    const nowMs = this.scope.clock.getNow();
    if (
      Math.abs(offsetSec - positionSec) > MAX_LIVE_DRIFT_SEC &&
      Math.abs(nowMs - this.driftCorrectedAtMs) >= DRIFT_CORRECTION_INTERVAL_MS
    ) {
      this.driftCorrectedAtMs = nowMs;
      this.setPosition(offsetSec);
    }
  }

  private setPosition(requestedSec: number): void {
    const positionSec = Math.max(0, requestedSec);
    this.scope.voicePlayer.seekTo(positionSec);
    this.state.update({positionSec});
  }

  private savePosition(): void {
    if (isTrackLoaded(this.state.current)) {
      saveResumePoint(this.scope, this.state.current);
    }
  }

  private unloadTrack(nextState: Partial<PlaybackState>): void {
    this.loadNumber += 1;
    if (isTrackLoaded(this.state.current)) {
      this.scope.voicePlayer.unloadTrack();
    }
    this.state.update(nextState);
  }
}
