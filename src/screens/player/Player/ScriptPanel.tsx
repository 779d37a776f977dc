import {getLineStartSec} from '@sotto/domain/playback';
import type {SessionScript} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';

import {
  ScriptList,
  ScriptPlaceholder,
} from '../../../components/features/player/ScriptList';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useLineIndex} from '../../../hooks/playback/useLineIndex';
import type {Resource} from '../../../hooks/useSubscription';
import type {PlayableItem} from '../../../services/playback/PlayableItem';

interface ScriptPanelProps {
  item: PlayableItem;
  scriptResource: Resource<SessionScript | null>;
}

export function ScriptPanel({
  item,
  scriptResource,
}: ScriptPanelProps): ReactElement {
  const {controller} = useAudioServices();
  const script = scriptResource.data ?? null;
  const activeIndex = useLineIndex(script);

  function seekToLine(lineIndex: number): void {
    if (script?.timing) {
      controller.seekTo(
        getLineStartSec(
          script.timing,
          lineIndex,
          controller.state.current.positionSec,
        ),
      );
    }
  }

  return script ? (
    <ScriptList
      script={script}
      activeIndex={activeIndex}
      onPressLine={item.kind === 'live' ? undefined : seekToLine}
    />
  ) : (
    <ScriptPlaceholder resource={scriptResource} />
  );
}
