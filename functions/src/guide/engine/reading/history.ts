import type {TextFeatures} from '../../../text/linearClassifier';
import {type History, isStage} from '../state';

/** The history after a message of `kind`. */
export function recordKind(history: History, kind: string): History {
  return {
    lastKind: kind,
    lastStage: isStage(kind) ? kind : history.lastStage,
    hasRequest: history.hasRequest || kind.endsWith('Request'),
  };
}

/** People tell a story in a usual order, so their earlier messages predict the kind of the next. */
export function createHistoryFeatures({
  lastKind,
  lastStage,
  hasRequest,
}: History): TextFeatures {
  return {
    embedding: [],
    stems: [
      `lastKind=${lastKind}`,
      `lastStage=${lastStage}`,
      `hasRequest=${hasRequest}`,
    ],
    stemValue: 1,
  };
}
