export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: TextFile): Promise<void>;
  /** A shared file stays in the cache until this call, because the receiving app can read it late. */
  removeSharedFiles(): Promise<void>;
}
