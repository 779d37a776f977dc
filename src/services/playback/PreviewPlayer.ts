import type {Sound, SoundPlayer} from '../../device/soundPlayer';
import type {DownloadManager} from '../downloads/DownloadManager';
import {ObservableState} from '../ObservableState';
import {loadSound, type SoundSource} from './loadSound';
import type {PlaybackController} from './PlaybackController';

interface PreviewState {
  source: SoundSource | null;
  isLoading: boolean;
}

/** Plays one short sound at a time. A preview pauses the current item, and an item that plays stops the preview. */
export class PreviewPlayer {
  readonly state = new ObservableState<PreviewState>({
    source: null,
    isLoading: false,
  });
  private sound: Sound | null = null;

  constructor(
    private readonly soundPlayer: SoundPlayer,
    private readonly downloads: DownloadManager,
    private readonly controller: PlaybackController,
  ) {
    controller.state.subscribe(() => {
      if (controller.state.current.status === 'playing') {
        this.stopPreview();
      }
    });
  }

  async playPreview(source: SoundSource): Promise<void> {
    this.stopPreview();
    this.controller.pause();
    this.state.update({source, isLoading: true});
    const loadingState = this.state.current;
    try {
      await this.controller.mixer.configureSession();
      const sound = await loadSound(this.soundPlayer, this.downloads, source);
      if (this.state.current !== loadingState) {
        return sound.release();
      }
      this.sound = sound;
      this.state.update({isLoading: false});
      sound.play(() => this.stopPreview());
    } catch (error) {
      if (this.state.current === loadingState) {
        this.stopPreview();
        throw error;
      }
    }
  }

  stopPreview(): void {
    if (this.state.current.source) {
      this.sound?.release();
      this.sound = null;
      this.state.update({source: null, isLoading: false});
    }
  }
}
