import {formatPercent} from '../format/formatPercent';

export function formatDownloadProgress(progress: number): string {
  return `Downloading · ${formatPercent(progress)}`;
}
