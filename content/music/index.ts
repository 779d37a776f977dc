import type {MusicTrack} from '@sotto/domain/music';

import tracks from './tracks.json';

type MusicTrackMetadata = Omit<MusicTrack, 'audioPath' | 'order'>;

/** In display order. The audio of each track is `<id>.m4a` in this directory. */
export const MUSIC_TRACKS: MusicTrackMetadata[] = tracks;
