import {MODALITY_LABELS} from '@sotto/domain/scripts';

import type {PlayableItem} from './PlayableItem';

const KIND_LABELS: Partial<Record<PlayableItem['kind'], string>> = {
  live: 'Live session',
  reset: 'Reset',
};

export function getItemLabel({kind, modality}: PlayableItem): string {
  return KIND_LABELS[kind] ?? MODALITY_LABELS[modality];
}
