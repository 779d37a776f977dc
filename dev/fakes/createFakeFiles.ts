import {Base64, SHA256, Utf8} from 'crypto-es';

import type {DownloadRequest, Files} from '../../src/device/files';

const FREE_BYTES = 2 ** 32;

type DownloadOutcome =
  'success' | 'interrupted' | 'corrupt' | 'disk-full' | 'no-response';

interface FakeFiles extends Files {
  /** File contents by path. */
  contents: Map<string, string>;
  documentsDirectory: string;
  downloadOutcome: DownloadOutcome;
  requestCount: number;
  /** Makes `content` available for download, and returns its audioPath. */
  serveAudio(content: string): string;
}

export function createFakeFiles(): FakeFiles {
  const contents = new Map<string, string>();
  const servedContents = new Map<string, string>();

  async function downloadFile({
    url,
    path,
    onProgress,
  }: DownloadRequest): Promise<{statusCode: number}> {
    files.requestCount += 1;
    const content = servedContents.get(
      decodeURIComponent(url.split('?path=')[1]),
    );
    if (files.downloadOutcome === 'no-response') {
      return new Promise(() => {});
    }
    if (content === undefined) {
      return {statusCode: 404};
    }
    contents.set(
      path,
      files.downloadOutcome === 'success' ? content : content.slice(1),
    );
    if (['interrupted', 'disk-full'].includes(files.downloadOutcome)) {
      throw new Error(
        `Download failed: downloadOutcome=${files.downloadOutcome}`,
      );
    }
    onProgress(1);
    return {statusCode: 200};
  }

  const files: FakeFiles = {
    contents,
    documentsDirectory: '/documents',
    downloadOutcome: 'success',
    requestCount: 0,
    serveAudio(content) {
      const audioPath = `music/test/files/${SHA256(content).toString()}`;
      servedContents.set(audioPath, content);
      return audioPath;
    },
    downloadFile,
    getUri: async path => `file://${files.documentsDirectory}/${path}`,
    listFiles: async directory =>
      [...contents]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, content]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: content.length,
        })),
    readText: async path => contents.get(path) ?? null,
    readBase64: async path =>
      Base64.stringify(Utf8.parse(contents.get(path) ?? '')),
    async writeText(path, text) {
      contents.set(path, text);
    },
    hashFile: async path => SHA256(contents.get(path) ?? '').toString(),
    async moveFile(sourcePath, targetPath) {
      contents.set(targetPath, contents.get(sourcePath) ?? '');
      contents.delete(sourcePath);
    },
    async removePath(removedPath) {
      [...contents.keys()]
        .filter(path => `${path}/`.startsWith(`${removedPath}/`))
        .forEach(path => contents.delete(path));
    },
    getFreeBytes: async () =>
      files.downloadOutcome === 'disk-full' ? 0 : FREE_BYTES,
  };
  return files;
}
