import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {MAX_LINE_COUNT, type ScriptLine} from '@sotto/domain/scripts';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {StageHeading} from '../../../components/features/sessions/StageHeading';
import {ScreenList} from '../../../components/layout';
import {Button} from '../../../components/ui';
import {LineEditor} from './LineEditor';
import {LineText} from './LineText';
import {styles} from './styles';
import type {ScriptEdits} from './useScriptEdits';

const CENTER_VIEW_POSITION = 0.5;

interface ScriptListProps {
  header: ReactElement;
  edits: ScriptEdits;
  isLocked: boolean;
}

export function ScriptList({
  header,
  edits,
  isLocked,
}: ScriptListProps): ReactElement {
  const {script, lineEdit} = edits;
  const listRef = useRef<FlashListRef<ScriptLine>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [editorHeight, setEditorHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const openLineIndex = lineEdit?.lineIndex;

  // The list shrinks as the keyboard rises, and the editor grows with its text.
  useEffect(() => {
    if (openLineIndex !== undefined && listHeight > 0) {
      listRef.current?.scrollToIndex({
        index: openLineIndex,
        viewPosition: CENTER_VIEW_POSITION,
        animated: !isMotionReduced,
      });
    }
  }, [openLineIndex, listHeight, editorHeight, isMotionReduced]);

  function renderLine({
    item,
    index,
  }: ListRenderItemInfo<ScriptLine>): ReactElement {
    return (
      <>
        <StageHeading lines={script} lineIndex={index} />
        {lineEdit?.lineIndex === index ? (
          <LineEditor
            lineEdit={lineEdit}
            onChange={edits.setLineEdit}
            onSubmit={edits.closeLine}
            onDelete={edits.deleteOpenLine}
            onHeightChange={setEditorHeight}
          />
        ) : (
          <LineText
            scriptLine={item}
            lineIndex={index}
            isDisabled={isLocked}
            onPress={() => edits.openLine(index)}
          />
        )}
      </>
    );
  }

  return (
    <View
      style={styles.fill}
      onLayout={event => setListHeight(event.nativeEvent.layout.height)}>
      <ScreenList
        ref={listRef}
        data={script}
        renderItem={renderLine}
        hasGutter={false}
        hasFooter
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.gutter}
        ListFooterComponent={
          <Button
            label="Add a line"
            icon="plus"
            variant="tonal"
            isSmall
            isDisabled={
              isLocked || lineEdit !== null || script.length >= MAX_LINE_COUNT
            }
            style={styles.addButton}
            onPress={edits.addLine}
          />
        }
      />
    </View>
  );
}
