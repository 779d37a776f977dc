import path from 'node:path';

import {PROJECT_ROOT} from '../projectRoot';

export function getTrackPath(trackId: string): string {
  return path.join(PROJECT_ROOT, 'content', 'music', `${trackId}.m4a`);
}
