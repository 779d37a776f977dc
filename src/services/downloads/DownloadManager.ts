import type {AccountScope} from '../AccountScope';
import {getErrorMessage} from '../errors/getErrorMessage';
import {ignoreFailure} from '../errors/ignoreFailure';
import {ObservableState} from '../ObservableState';
import {
  getAudioFileName,
  getAudioFilePath,
  getDownloadDirectory,
  getScriptFilePath,
  PARTIAL_FILE_SUFFIX,
} from './downloadPaths';
import {fetchAudioFile} from './fetchAudioFile';

export interface Download {
  status: 'absent' | 'downloading' | 'downloaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

const ABSENT: Download = {status: 'absent', progress: 0};
const DOWNLOADED: Download = {status: 'downloaded', progress: 1};

/** One account's audio files. The directory listing is the only record of what is downloaded. */
export class DownloadManager {
  /** By file name. */
  readonly state = new ObservableState<Record<string, Download>>({});
  private readonly pendingFetches = new Map<string, Promise<void>>();
  private readonly directoryScan: Promise<void>;
  private lastPrefetch: Promise<unknown> = Promise.resolve();
  private abortController = new AbortController();

  constructor(private readonly scope: AccountScope) {
    // After a failed scan, files download again.
    this.directoryScan = this.scanDirectory().catch(ignoreFailure);
  }

  getDownload(audioPath: string | null): Download {
    return (
      (audioPath && this.state.current[getAudioFileName(audioPath)]) || ABSENT
    );
  }

  /** Returns the local URI. A downloaded file needs no network call. */
  async downloadAudio(audioPath: string): Promise<string> {
    await this.directoryScan;
    if (this.getDownload(audioPath).status !== 'downloaded') {
      const fileName = getAudioFileName(audioPath);
      const pendingFetch =
        this.pendingFetches.get(fileName) ??
        this.fetchAudio(audioPath).finally(() =>
          this.pendingFetches.delete(fileName),
        );
      this.pendingFetches.set(fileName, pendingFetch);
      await pendingFetch;
    }
    return this.scope.files.getUri(getAudioFilePath(this.scope.uid, audioPath));
  }

  /** Downloads in the background, one file at a time. Resolves to whether it succeeded, and never rejects. */
  prefetchAudio(audioPath: string): Promise<boolean> {
    const {signal} = this.abortController;
    const prefetch = this.lastPrefetch
      .then(
        async () =>
          !signal.aborted && Boolean(await this.downloadAudio(audioPath)),
      )
      .catch(() => false);
    this.lastPrefetch = prefetch;
    return prefetch;
  }

  /** Removes the audio and its cached script. */
  async removeDownload(audioPath: string): Promise<void> {
    const {files, uid} = this.scope;
    await Promise.allSettled([
      this.directoryScan,
      this.pendingFetches.get(getAudioFileName(audioPath)),
    ]);
    await files.removePath(getAudioFilePath(uid, audioPath));
    await files.removePath(getScriptFilePath(uid, audioPath));
    this.setDownload(audioPath, ABSENT);
  }

  async removeAllDownloads(): Promise<void> {
    this.cancelDownloads();
    await this.scope.files.removePath(getDownloadDirectory(this.scope.uid));
    this.setDownloads(Object.keys(this.state.current), ABSENT);
  }

  /** Queued downloads do not start, and running ones discard their file. */
  cancelDownloads(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  private async scanDirectory(): Promise<void> {
    const {files, uid} = this.scope;
    const directory = getDownloadDirectory(uid);
    const fileNames = (await files.listFiles(directory)).map(file => file.name);
    this.setDownloads(fileNames, DOWNLOADED);
    // A partial file remains when the app is closed during a download.
    const partialNames = fileNames.filter(name =>
      name.endsWith(PARTIAL_FILE_SUFFIX),
    );
    await Promise.all(
      partialNames.map(name => files.removePath(`${directory}/${name}`)),
    );
  }

  private async fetchAudio(audioPath: string): Promise<void> {
    const {signal} = this.abortController;
    const onProgress = (progress: number): void =>
      this.setDownload(audioPath, {status: 'downloading', progress});
    onProgress(0);
    try {
      await fetchAudioFile(this.scope, audioPath, {signal, onProgress});
      this.setDownload(audioPath, DOWNLOADED);
    } catch (error) {
      const failure: Download = {
        status: 'failed',
        progress: 0,
        errorMessage: getErrorMessage(error),
      };
      this.setDownload(audioPath, signal.aborted ? ABSENT : failure);
      throw error;
    }
  }

  private setDownload(audioPath: string, download: Download): void {
    this.setDownloads([getAudioFileName(audioPath)], download);
  }

  private setDownloads(fileNames: string[], download: Download): void {
    this.state.update(
      Object.fromEntries(fileNames.map(name => [name, download])),
    );
  }
}
