import {MODALITY_LABELS} from '@sotto/domain/scripts';

import type {Download} from '../../../services/downloads/DownloadManager';
import {formatDownloadProgress} from '../../../services/downloads/formatDownloadProgress';
import {formatCount} from '../../../services/format/formatCount';
import {formatPercent} from '../../../services/format/formatPercent';
import type {SessionSummary} from '../../../services/sessions/sessionSummary';

interface SessionDescription {
  text: string;
  isError?: boolean;
  /** From 0 to 1, while rendering or downloading. */
  progress?: number;
}

function describeReadySession(
  session: SessionSummary,
  download: Download,
): SessionDescription {
  if (download.status === 'downloading') {
    return {
      text: formatDownloadProgress(download.progress),
      progress: download.progress,
    };
  }
  if (download.errorMessage) {
    return {text: download.errorMessage, isError: true};
  }
  const {modality, lengthMin, ratingBefore, ratingAfter} = session;
  const parts = [
    MODALITY_LABELS[modality],
    `${lengthMin} min`,
    ratingBefore !== null &&
      ratingAfter !== null &&
      `From ${ratingBefore} to ${ratingAfter}`,
    download.status === 'downloaded' && 'Downloaded',
  ];
  return {text: parts.filter(Boolean).join(' · ')};
}

export function describeSession(
  session: SessionSummary,
  download: Download,
): SessionDescription {
  const {creditCost, renderProgress} = session;
  switch (session.status) {
    case 'draft':
      return {text: 'Draft · Ready for your review'};
    case 'rendering':
      return {
        text: `Voicing your script · ${formatPercent(renderProgress)}`,
        progress: renderProgress,
      };
    case 'failed':
      return {
        text:
          creditCost > 0
            ? `Couldn’t finish · ${formatCount(creditCost, 'credit')} returned`
            : 'Couldn’t finish',
        isError: true,
      };
    case 'ready':
      return describeReadySession(session, download);
  }
}
