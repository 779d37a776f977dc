import {
  type CatalogItem,
  getCatalogScriptPath,
  type LibraryItem,
  RESET_CATEGORY_LABELS,
  type ResetClip,
} from '@sotto/domain/catalog';
import type {LiveOccurrence} from '@sotto/domain/live';
import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import {VOICE_NAMES} from '@sotto/domain/voices';

import {formatSlotTime} from '../live/formatLive';
import type {PlayableItem} from '../playback/PlayableItem';

function createPlayableItem(
  kind: PlayableItem['kind'],
  {id, title, modality, audioPath, durationSec, musicId}: CatalogItem,
  subtitle: string,
): PlayableItem {
  const scriptPath = getCatalogScriptPath(audioPath);
  return {
    kind,
    id,
    title,
    subtitle,
    modality,
    audioPath,
    durationSec,
    musicId,
    scriptPath,
  };
}

export function createLibraryPlayable(item: LibraryItem): PlayableItem {
  const subtitle = item.voiceId ? VOICE_NAMES[item.voiceId] : 'Library';
  return createPlayableItem('library', item, subtitle);
}

export function createResetPlayable(clip: ResetClip): PlayableItem {
  return createPlayableItem(
    'reset',
    clip,
    RESET_CATEGORY_LABELS[clip.category],
  );
}

/** Its `id` is the room's, so presence can follow what is playing. */
export function createLivePlayable(
  {event, roomId, slot, startMs}: LiveOccurrence,
  getServerNow: () => EpochMs,
): PlayableItem {
  return {
    ...createPlayableItem('live', event, formatSlotTime(slot)),
    id: roomId,
    liveSlot: slot,
    getLiveOffsetSec: () => (getServerNow() - startMs) / SECOND_MS,
  };
}
