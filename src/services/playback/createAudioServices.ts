import type {AccountScope} from '../AccountScope';
import {DownloadManager} from '../downloads/DownloadManager';
import {PlaybackController} from './PlaybackController';
import {PreviewPlayer} from './PreviewPlayer';

export interface AudioServices {
  downloads: DownloadManager;
  controller: PlaybackController;
  previewPlayer: PreviewPlayer;
}

export function createAudioServices(scope: AccountScope): AudioServices {
  const downloads = new DownloadManager(scope);
  const controller = new PlaybackController(scope, downloads);
  const previewPlayer = new PreviewPlayer(
    scope.soundPlayer,
    downloads,
    controller,
  );
  return {downloads, controller, previewPlayer};
}
