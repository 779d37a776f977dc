import {createStore, del, delMany, entries, get, keys, set} from 'idb-keyval';

import type {DownloadRequest, Files} from '../../../src/device/files';
import {encodeBase64} from '../base64';
import {networkSetting} from '../settings';

const blobStore = createStore('sotto-files', 'files');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) {
    throw new Error(`No file exists at path=${path}`);
  }
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, blobStore);
}

// Unlike fetch, XMLHttpRequest reports download progress.
function requestBlob({
  url,
  headers,
  timeoutMs,
  onProgress,
}: DownloadRequest): Promise<XMLHttpRequest> {
  const request = new XMLHttpRequest();
  const unsubscribe = networkSetting.onChange(() => request.abort());
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    request.open('GET', url);
    request.responseType = 'blob';
    request.timeout = timeoutMs;
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.onprogress = ({loaded, total}) => onProgress(loaded / total);
    request.onloadend = () =>
      request.status === 0
        ? reject(new Error(`No response from url=${url}`))
        : resolve(request);
    request.send();
  }).finally(unsubscribe);
}

export function createPreviewFiles(): Files {
  return {
    getUri: async path => URL.createObjectURL(await readBlob(path)),
    async listFiles(directory) {
      const prefix = `${directory}/`;
      return (await entries<string, Blob>(blobStore))
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, blob]) => ({
          name: path.slice(prefix.length),
          sizeBytes: blob.size,
        }));
    },
    readText: async path => (await get<Blob>(path, blobStore))?.text() ?? null,
    readBase64: async path => encodeBase64(await readBlob(path)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async downloadFile(request) {
      const {status, response} = await requestBlob(request);
      if (status === 200) {
        await writeBlob(request.path, response);
      }
      return {statusCode: status};
    },
    async hashFile(path) {
      const bytes = await (await readBlob(path)).arrayBuffer();
      const digest = new Uint8Array(
        await crypto.subtle.digest('SHA-256', bytes),
      );
      return Array.from(digest, byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    async moveFile(sourcePath, targetPath) {
      await writeBlob(targetPath, await readBlob(sourcePath));
      await del(sourcePath, blobStore);
    },
    async removePath(removedPath) {
      const paths = await keys<string>(blobStore);
      await delMany(
        paths.filter(path => `${path}/`.startsWith(`${removedPath}/`)),
        blobStore,
      );
    },
    async getFreeBytes() {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
