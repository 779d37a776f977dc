/** `denied` means that only the system settings can allow speech recognition. */
export type TranscriberStatus = 'available' | 'denied' | 'unsupported';

/** Speech recognition that runs on the device. */
export interface Transcriber {
  getStatus(): Promise<TranscriberStatus>;
  /** May ask for permission. Gives null when recognition turns out to be unavailable, and "" for silence. */
  transcribeFile(uri: string): Promise<string | null>;
}
