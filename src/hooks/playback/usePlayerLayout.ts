import {useWindowDimensions} from 'react-native';

import {sizes} from '../../theme';

const COMPACT_HEIGHT = 760;
/** What the header, the title and the controls take. */
const RESERVED_HEIGHT = 370;
const MAX_ILLUSTRATION_HEIGHT = 270;

interface PlayerLayout {
  /** True on a short screen, and with large text. */
  isCompact: boolean;
  /** The height of the ring or the tapping figure. */
  illustrationHeight: number;
}

export function usePlayerLayout(): PlayerLayout {
  const {height, fontScale} = useWindowDimensions();
  return {
    isCompact: height / fontScale < COMPACT_HEIGHT,
    illustrationHeight: Math.min(
      Math.max((height - RESERVED_HEIGHT) / 2, sizes.ring),
      MAX_ILLUSTRATION_HEIGHT,
    ),
  };
}
