import type {ReactElement} from 'react';

import {useLineIndex} from '../../../../hooks/playback/useLineIndex';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {useScript} from '../../../../hooks/playback/useScript';
import type {PlayableItem} from '../../../../services/playback/PlayableItem';
import {SpokenLine} from '../../player/SpokenLine';

function ItemLine({item}: {item: PlayableItem}): ReactElement {
  const script = useScript(item).data ?? null;
  const lineIndex = useLineIndex(script);
  return (
    <SpokenLine
      line={script?.script[lineIndex]}
      rowCount={3}
      maxLargeCharacterCount={85}
    />
  );
}

/** The line that the playing item is speaking. */
export function CurrentLine(): ReactElement | null {
  const item = usePlaybackState(state => state.item);
  return item && <ItemLine key={item.audioPath} item={item} />;
}
