import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {MAX_LINE_COUNT, type ScriptLine} from '@sotto/domain/scripts';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import {AppText, Button} from '../../../components/ui';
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
  const openLineIndex = lineEdit?.lineIndex;

  // The list shrinks as the keyboard rises, and the editor grows with its text.
  useEffect(() => {
    if (openLineIndex !== undefined && listHeight > 0) {
      listRef.current?.scrollToIndex({
        index: openLineIndex,
        viewPosition: CENTER_VIEW_POSITION,
        animated: true,
      });
    }
  }, [openLineIndex, listHeight, editorHeight]);

  function renderLine({
    item,
    index,
  }: ListRenderItemInfo<ScriptLine>): ReactElement {
    const startsStage = item.stage && item.stage !== script[index - 1]?.stage;
    return (
      <>
        {startsStage && (
          <AppText
            role="heading"
            variant="overline"
            color="textSecondary"
            style={styles.stage}>
            {item.stage}
          </AppText>
        )}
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
      style={styles.list}
      onLayout={event => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={script}
        renderItem={renderLine}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        maintainVisibleContentPosition={{disabled: true}}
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
