import type {CatalogItem} from '@sotto/domain/catalog';
import {MODALITY_LABELS} from '@sotto/domain/scripts';

/** "10 min". */
export function formatItemLength({durationSec}: CatalogItem): string {
  return `${Math.max(1, Math.round(durationSec / 60))} min`;
}

/** "Tapping · 10 min". */
export function formatItemSummary(item: CatalogItem): string {
  return `${MODALITY_LABELS[item.modality]} · ${formatItemLength(item)}`;
}
