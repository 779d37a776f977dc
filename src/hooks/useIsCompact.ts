import {useWindowDimensions} from 'react-native';

const COMPACT_HEIGHT = 760;

/** True on a short screen, and with large text. */
export function useIsCompact(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
