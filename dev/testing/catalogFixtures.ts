import type {CatalogItem, LibraryItem, ResetClip} from '@sotto/domain/catalog';
import type {LiveEvent} from '@sotto/domain/live';

const CATALOG_ITEM: CatalogItem = {
  id: 'item',
  title: 'A quiet hour',
  description: '',
  modality: 'meditation',
  style: null,
  ending: null,
  musicId: null,
  audioPath: `liveSessions/item/files/${'0'.repeat(64)}`,
  durationSec: 600,
};

export function createLibraryItem(fields: Partial<LibraryItem>): LibraryItem {
  return {...CATALOG_ITEM, voiceId: 'wren', releaseMonth: null, ...fields};
}

export function createResetClip(fields: Partial<ResetClip>): ResetClip {
  return {...CATALOG_ITEM, durationSec: 60, category: 'doubt', ...fields};
}

/** `startsAt` is an ISO 8601 time. */
export function createLiveEvent(
  startsAt: string,
  fields: Partial<LiveEvent> = {},
): LiveEvent {
  return {
    ...CATALOG_ITEM,
    startsAt: Date.parse(startsAt),
    isFromRotation: true,
    ...fields,
  };
}
