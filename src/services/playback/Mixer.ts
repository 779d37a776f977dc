import type {MusicTrack} from '@sotto/domain/music';
import {
  applyFades,
  calculateGains,
  DEFAULT_MIX_SETTINGS,
  isMixingWithOthers,
  type MixSettings,
} from '@sotto/domain/playback';

import type {Sound} from '../../device/soundPlayer';
import type {AccountScope} from '../AccountScope';
import type {DownloadManager} from '../downloads/DownloadManager';
import {getErrorMessage} from '../errors/getErrorMessage';
import type {ObservableState} from '../ObservableState';
import {loadSound} from './loadSound';
import {MusicLoop} from './MusicLoop';
import {isTrackLoaded, type PlaybackState} from './playbackState';
import type {PlaybackTimers} from './PlaybackTimers';

/** Derives the music and both gains from the playback state, whenever that changes. */
export class Mixer {
  private settings = DEFAULT_MIX_SETTINGS;
  private musicTracks: MusicTrack[] = [];
  private music: {trackId: string; loop: MusicLoop} | null = null;
  private readonly musicPositionsSec = new Map<string, number>();
  private voiceGain: number | null = null;

  constructor(
    private readonly scope: AccountScope,
    private readonly downloads: DownloadManager,
    private readonly state: ObservableState<PlaybackState>,
    private readonly timers: PlaybackTimers,
  ) {
    state.subscribe(() => this.updateLayers());
  }

  setSettings(settings: MixSettings): void {
    const wasMixing = this.isMixing();
    this.settings = settings;
    if (this.isMixing() !== wasMixing) {
      this.configureSession();
    }
    this.updateLayers();
  }

  setMusicTracks(musicTracks: MusicTrack[]): void {
    this.musicTracks = musicTracks;
    this.updateLayers();
  }

  selectMusic(musicId: string | null): void {
    this.state.update({musicId, musicErrorMessage: null});
  }

  configureSession(): Promise<void> {
    return this.scope.voicePlayer.configureSession({
      isMixing: this.isMixing(),
      isSeekable: this.state.current.item?.kind !== 'live',
    });
  }

  private isMixing(): boolean {
    return isMixingWithOthers(this.state.current.item?.modality, this.settings);
  }

  private updateLayers(): void {
    const {status, musicId, musicErrorMessage} = this.state.current;
    const hasMusic =
      status === 'playing' && !this.isMixing() && !musicErrorMessage;
    const track = hasMusic
      ? this.musicTracks.find(({id}) => id === musicId)
      : undefined;
    if (track?.id !== this.music?.trackId) {
      this.stopMusic();
      if (track) {
        this.startMusic(track);
      }
    }
    const loop = this.music?.loop;
    loop?.continueLoop().catch(error => this.reportMusicError(loop, error));
    this.updateGains();
  }

  private updateGains(): void {
    const {item} = this.state.current;
    if (!item || !isTrackLoaded(this.state.current)) {
      this.voiceGain = null;
      return;
    }
    const gains = applyFades(
      calculateGains(item.modality, this.settings),
      this.timers.getRemainingTimes(),
    );
    this.music?.loop.setGain(gains.music);
    if (gains.voice !== this.voiceGain) {
      this.voiceGain = gains.voice;
      this.scope.voicePlayer.setGain(gains.voice);
    }
  }

  private startMusic({id, audioPath, durationSec}: MusicTrack): void {
    const loadCopy = (): Promise<Sound> =>
      loadSound(this.scope.soundPlayer, this.downloads, {audioPath});
    const loop = new MusicLoop(
      loadCopy,
      durationSec,
      this.musicPositionsSec.get(id) ?? 0,
    );
    this.music = {trackId: id, loop};
    loop.startCopy().catch(error => this.reportMusicError(loop, error));
  }

  private stopMusic(): void {
    if (this.music) {
      this.musicPositionsSec.set(
        this.music.trackId,
        this.music.loop.positionSec,
      );
      this.music.loop.release();
      this.music = null;
    }
  }

  private reportMusicError(loop: MusicLoop, error: unknown): void {
    if (loop === this.music?.loop) {
      this.state.update({musicErrorMessage: getErrorMessage(error)});
    }
  }
}
