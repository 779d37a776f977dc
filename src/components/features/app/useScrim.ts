import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';

import type {ArtworkScrim} from '../../ui';

/** The part of the window, under the header, in which the `hero` scrim leaves the sky bright. */
const BRIGHT_SKY_HEIGHT_FRACTION = 0.28;

interface Scrim {
  scrim: ArtworkScrim;
  onSkyLayout(event: LayoutChangeEvent): void;
}

/** Dims the whole artwork when a small phone, large text or a notice pushes the text into the sky. */
export function useScrim(): Scrim {
  const {height} = useWindowDimensions();
  const [skyHeight, setSkyHeight] = useState(height);
  return {
    scrim: skyHeight < height * BRIGHT_SKY_HEIGHT_FRACTION ? 'full' : 'hero',
    onSkyLayout: event => setSkyHeight(event.nativeEvent.layout.height),
  };
}
