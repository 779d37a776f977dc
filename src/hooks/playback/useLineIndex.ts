import {findLineIndex} from '@sotto/domain/playback';
import type {SessionScript} from '@sotto/domain/sessions';

import {usePlaybackState} from './usePlaybackState';

/** The index of the line being spoken, or -1 when there is none. */
export function useLineIndex(script: SessionScript | null): number {
  return usePlaybackState(({positionSec}) =>
    script?.timing ? findLineIndex(script.timing, positionSec) : -1,
  );
}
