import {useWindowDimensions} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';

const WINDOW_HEIGHT_FRACTIONS = {regularText: 0.27, largeText: 0.2};
const MAX_HEIGHT = 270;

/** The height of the ring or the tapping figure. */
export function useIllustrationHeight(): number {
  const fraction =
    WINDOW_HEIGHT_FRACTIONS[useIsLargeText() ? 'largeText' : 'regularText'];
  return Math.min(
    Math.round(useWindowDimensions().height * fraction),
    MAX_HEIGHT,
  );
}
