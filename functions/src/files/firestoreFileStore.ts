import {getFirestore} from 'firebase-admin/firestore';

import {calculateHash} from '../platform/calculateHash';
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
    const file = getReference(`${ownerPath}/files/${calculateHash(bytes)}`);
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
    const [metadata, chunks] = await Promise.all([
      file.get(),
      file.collection('chunks').orderBy('index').get(),
    ]);
    const bytes = Buffer.concat(chunks.docs.map(chunk => chunk.get('bytes')));
    // A deletion can remove chunks before the metadata.
    return bytes.length === metadata.get('byteCount') ? bytes : null;
  },

  deleteFile: filePath =>
    getFirestore().recursiveDelete(getReference(filePath)),

  deleteFiles: ownerPath =>
    getFirestore().recursiveDelete(getReference(ownerPath).collection('files')),
};
