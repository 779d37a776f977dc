import * as fileSystem from '@dr.pogodin/react-native-fs';

import type {Files} from '../files';

const PROGRESS_INTERVAL_MS = 200;

export function resolvePath(path: string): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

function hasPath(path: string): Promise<boolean> {
  return fileSystem.exists(resolvePath(path));
}

export function createParentDirectory(path: string): Promise<void> {
  // Apple requires that files which can be downloaded again stay out of backups.
  return fileSystem.mkdir(resolvePath(path.slice(0, path.lastIndexOf('/'))), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export function createNativeFiles(): Files {
  return {
    getUri: async path => encodeURI(`file://${resolvePath(path)}`),
    async listFiles(directory) {
      const entries = (await hasPath(directory))
        ? await fileSystem.readDir(resolvePath(directory))
        : [];
      return entries.map(({name, size}) => ({name, sizeBytes: size}));
    },
    async readText(path) {
      return (await hasPath(path))
        ? fileSystem.readFile(resolvePath(path))
        : null;
    },
    readBase64: path => fileSystem.readFile(resolvePath(path), 'base64'),
    async writeText(path, text) {
      await createParentDirectory(path);
      await fileSystem.writeFile(resolvePath(path), text);
    },
    async downloadFile({url, headers, path, timeoutMs, onProgress}) {
      await createParentDirectory(path);
      return new Promise((resolve, reject) => {
        const download = fileSystem.downloadFile({
          fromUrl: url,
          toFile: resolvePath(path),
          headers,
          connectionTimeout: timeoutMs,
          readTimeout: timeoutMs,
          progressInterval: PROGRESS_INTERVAL_MS,
          progress: ({bytesWritten, contentLength}) =>
            onProgress(bytesWritten / contentLength),
          // iOS leaves the promise pending when it could resume an interrupted download.
          resumable: () =>
            reject(new Error(`The download to path=${path} was interrupted`)),
        });
        download.promise.then(resolve, reject);
      });
    },
    hashFile: path => fileSystem.hash(resolvePath(path), 'sha256'),
    moveFile: (sourcePath, targetPath) =>
      fileSystem.moveFile(resolvePath(sourcePath), resolvePath(targetPath)),
    async removePath(path) {
      if (await hasPath(path)) {
        await fileSystem.unlink(resolvePath(path));
      }
    },
    getFreeBytes: async () => (await fileSystem.getFSInfo()).freeSpace,
  };
}
