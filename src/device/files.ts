export interface FileEntry {
  name: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** The download rejects when no data arrives for this long. */
  timeoutMs: number;
  /** Receives 0 to 1. */
  onProgress(progress: number): void;
}

/** Every path is relative to the app's documents directory, which moves when iOS updates the app. */
export interface Files {
  /** What a player opens. Valid until the app restarts, so it must not be stored. */
  getUri(path: string): Promise<string>;
  /** A missing directory gives an empty list. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** A missing file gives null. */
  readText(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Writes the file only when the status code is 200. */
  downloadFile(request: DownloadRequest): Promise<{statusCode: number}>;
  /** SHA-256 in hexadecimal. */
  hashFile(path: string): Promise<string>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
