import type {LiveSlot} from '@sotto/domain/live';
import type {Modality} from '@sotto/domain/scripts';

export interface PlayableItem {
  kind: 'session' | 'library' | 'reset' | 'live';
  id: string;
  title: string;
  /** Shown under the title, also on the lock screen. */
  subtitle: string;
  modality: Modality;
  audioPath: string;
  durationSec: number;
  /** The music that plays until the listener chooses another. */
  musicId: string | null;
  /** A Firestore document with the fields `script` and `timing`. */
  scriptPath: string | null;
  /** Live events only. */
  liveSlot?: LiveSlot;
  /** Live events only: the position that everyone hears now. */
  getLiveOffsetSec?(): number;
}

/** Resets and live events have no resume point and no ratings. */
export function isFullSession({kind}: PlayableItem): boolean {
  return kind === 'session' || kind === 'library';
}

export function hasRatings(item: PlayableItem): boolean {
  return item.modality === 'eft' && isFullSession(item);
}
