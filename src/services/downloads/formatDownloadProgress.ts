export function formatDownloadProgress(progress: number): string {
  return `Downloading · ${Math.round(progress * 100)}%`;
}
