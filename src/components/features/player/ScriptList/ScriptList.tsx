import type {FlashListRef} from '@shopify/flash-list';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {SessionScript} from '@sotto/domain/sessions';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {ScreenList} from '../../../layout';
import {StageHeading} from '../../sessions/StageHeading';
import {ScriptRow} from './ScriptRow';

const ACTIVE_LINE_VIEW_POSITION = 0.3;

interface ScriptListProps {
  script: SessionScript;
  header?: ReactElement;
  /** The list follows this line until the user scrolls. */
  activeIndex?: number;
  onPressLine?: (lineIndex: number) => void;
}

export function ScriptList({
  script: {script: lines, timing},
  header,
  activeIndex = -1,
  onPressLine,
}: ScriptListProps): ReactElement {
  const listRef = useRef<FlashListRef<ScriptLine>>(null);
  const isFollowingRef = useRef(true);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && activeIndex >= 0 && isFollowingRef.current) {
      listRef.current?.scrollToIndex({
        index: activeIndex,
        viewPosition: ACTIVE_LINE_VIEW_POSITION,
        animated: !isMotionReduced,
      });
    }
  }, [isLoaded, activeIndex, isMotionReduced]);

  function selectLine(lineIndex: number): void {
    isFollowingRef.current = true;
    onPressLine?.(lineIndex);
  }

  return (
    <ScreenList
      ref={listRef}
      data={lines}
      extraData={activeIndex}
      ListHeaderComponent={header}
      hasGutter={false}
      hasFooter
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={() => {
        isFollowingRef.current = false;
      }}
      renderItem={({item: line, index}) => (
        <>
          <StageHeading lines={lines} lineIndex={index} />
          <ScriptRow
            line={line}
            startSec={timing?.lines[index].startSec}
            isActive={index === activeIndex}
            onPress={onPressLine && (() => selectLine(index))}
          />
        </>
      )}
    />
  );
}
