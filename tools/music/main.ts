import {writeFile} from 'node:fs/promises';

import {MUSIC_TRACKS} from '@sotto/content/music';
import {createRandom} from '@sotto/domain/random';
import {Argument, Command} from 'commander';

import {encodeTrack} from './ffmpeg';
import {renderTrack} from './renderTrack';
import {getTrackPath} from './trackPath';
import {COMPOSITIONS} from './tracks';

const TRACK_IDS = MUSIC_TRACKS.map(({id}) => id);

async function composeTracks(trackIds: string[]): Promise<void> {
  const tracks = MUSIC_TRACKS.filter(({id}) => trackIds.includes(id));
  for (const {id, durationSec} of tracks) {
    const audio = await renderTrack(
      COMPOSITIONS[id],
      durationSec,
      createRandom(id),
    );
    const outputPath = getTrackPath(id);
    await writeFile(outputPath, await encodeTrack(audio));
    console.log(`Wrote ${outputPath}`);
  }
}

new Command('compose-music')
  .description('Render music tracks into content/music.')
  .addArgument(
    new Argument('[trackIds...]', 'tracks to render')
      .choices(TRACK_IDS)
      .default(TRACK_IDS, 'all'),
  )
  .action(composeTracks)
  .parseAsync();
