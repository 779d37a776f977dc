import {getPracticeStart} from '@sotto/domain/practice';
import type {EpochMs} from '@sotto/domain/schemas';
import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../../device/subscription';
import type {AccountScope} from '../AccountScope';
import type {DownloadManager} from '../downloads/DownloadManager';
import {getErrorMessage} from '../errors/getErrorMessage';
import {ObservableState} from '../ObservableState';
import {LiveDrift} from './LiveDrift';
import {Mixer} from './Mixer';
import type {PlayableItem} from './PlayableItem';
import {IDLE_STATE, isTrackLoaded, type PlaybackState} from './playbackState';
import {PlaybackTimers} from './PlaybackTimers';
import {readStartState, saveResumePoint} from './resumePoints';

const SAVE_INTERVAL_SEC = 10;

export interface ItemCompletion {
  item: PlayableItem;
  startedAtMs: EpochMs;
  /** How long the pass played, which leaves out what a seek skipped. */
  playedSec: number;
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
  private readonly liveDrift: LiveDrift;

  constructor(
    private readonly scope: AccountScope,
    private readonly downloads: DownloadManager,
  ) {
    this.liveDrift = new LiveDrift(scope.clock);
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
    const {item, startedAtMs, status} = this.state.current;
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
      // An item that is resumed the next day begins a new listen.
      startedAtMs: getPracticeStart(startedAtMs, this.scope.clock.getNow()),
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

  seekTo(targetSec: number): void {
    const {item, positionSec, skippedSec} = this.state.current;
    if (item && item.kind !== 'live' && isTrackLoaded(this.state.current)) {
      this.setPosition(Math.min(targetSec, item.durationSec));
      this.state.update({
        skippedSec: skippedSec + this.state.current.positionSec - positionSec,
      });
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
    const correctionSec = this.liveDrift.takeCorrection(this.state.current);
    if (correctionSec !== null) {
      this.setPosition(correctionSec);
    }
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
    const {item, repeat, skippedSec, startedAtMs, status} = this.state.current;
    if (!item || !isTrackLoaded(this.state.current)) {
      return;
    }
    if (repeat) {
      this.setPosition(0);
      this.state.update({skippedSec: 0});
      if (status === 'playing') {
        this.scope.voicePlayer.play();
      }
    } else {
      this.state.update({positionSec: item.durationSec});
      this.savePosition();
      this.unloadTrack({status: 'completed'});
    }
    const playedSec = item.durationSec - skippedSec;
    this.events.emit('completed', {item, startedAtMs, playedSec});
  }

  handleFailure(error: unknown): void {
    this.unloadTrack({status: 'failed', errorMessage: getErrorMessage(error)});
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
