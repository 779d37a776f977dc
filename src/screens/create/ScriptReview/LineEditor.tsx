import {LINE_LIMITS} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton, TextField} from '../../../components/ui';
import type {LineEdit} from '../../../services/create/scriptEditing';
import {getLineError} from '../../../services/create/scriptProblems';
import {styles} from './styles';

/** A taller editor would not fit above the keyboard of a small phone. */
const MAX_VISIBLE_LINE_COUNT = 4;
const MIN_COUNTED_LENGTH = LINE_LIMITS.max * 0.75;

interface LineEditorProps {
  lineEdit: LineEdit;
  onChange: (lineEdit: LineEdit) => void;
  onSubmit: () => void;
  onDelete: () => void;
  onHeightChange: (height: number) => void;
}

export function LineEditor({
  lineEdit: {lineIndex, text},
  onChange,
  onSubmit,
  onDelete,
  onHeightChange,
}: LineEditorProps): ReactElement {
  const lineNumber = lineIndex + 1;
  return (
    <View
      style={styles.editor}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <TextField
        label={`Line ${lineNumber}`}
        isLabelHidden
        placeholder="Write it the way you want to hear it"
        value={text}
        error={getLineError(text)}
        maxCharacters={
          text.length >= MIN_COUNTED_LENGTH ? LINE_LIMITS.max : undefined
        }
        autoFocus
        multiline
        minLines={1}
        maxLines={MAX_VISIBLE_LINE_COUNT}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        trailing={
          <IconButton
            icon="trash"
            variant="quiet"
            accessibilityLabel={`Delete line ${lineNumber}`}
            onPress={onDelete}
          />
        }
        onChangeText={changedText => onChange({lineIndex, text: changedText})}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
