import {createHash} from 'node:crypto';

import {getFirestore} from 'firebase-admin/firestore';

import {getReference} from '../platform/documents';
import type {FileStore} from './FileStore';

const CHUNK_BYTE_COUNT = 512 * 1024;

function splitIntoChunks(bytes: Buffer): Buffer[] {
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return chunks;
}

export const firestoreFileStore: FileStore = {
  async saveFile(ownerPath, bytes) {
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const file = getReference(`${ownerPath}/files/${sha256}`);
    // One request a chunk keeps each request below Firestore's size limit.
    await Promise.all(
      splitIntoChunks(bytes).map((chunk, index) =>
        file.collection('chunks').doc(String(index)).set({index, bytes: chunk}),
      ),
    );
    // Written last, so a file with metadata is complete.
    await file.set({byteCount: bytes.length});
    return file.path;
  },

  async readFile(filePath) {
    const file = getReference(filePath);
    if (!(await file.get()).exists) {
      return null;
    }
    const chunks = await file.collection('chunks').orderBy('index').get();
    return Buffer.concat(chunks.docs.map(chunk => chunk.get('bytes')));
  },

  deleteFile: filePath =>
    getFirestore().recursiveDelete(getReference(filePath)),

  deleteFiles: ownerPath =>
    getFirestore().recursiveDelete(getReference(ownerPath).collection('files')),
};
