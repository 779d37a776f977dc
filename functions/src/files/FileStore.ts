/** A file belongs to one Firestore document, and its path is `${ownerPath}/files/${sha256}`. */
export interface FileStore {
  /** Returns the file's path. */
  saveFile(ownerPath: string, bytes: Buffer): Promise<string>;
  /** A file that is missing, partly written or partly deleted gives null. */
  readFile(filePath: string): Promise<Buffer | null>;
  deleteFile(filePath: string): Promise<void>;
  deleteFiles(ownerPath: string): Promise<void>;
}
