import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatDuration} from '../../../../services/format/formatDuration';
import {AppText, OptionalTouchable} from '../../../ui';
import {HighlightedLine} from '../../sessions/HighlightedLine';
import {styles} from './styles';

interface ScriptRowProps {
  line: ScriptLine;
  startSec: number | undefined;
  isActive: boolean;
  onPress: (() => void) | undefined;
}

export function ScriptRow({
  line,
  startSec,
  isActive,
  onPress,
}: ScriptRowProps): ReactElement {
  return (
    <OptionalTouchable
      accessibilityLabel={line.line}
      accessibilityHint="Moves the session to this line"
      aria-selected={isActive}
      style={[styles.row, isActive && styles.activeRow]}
      onPress={onPress}>
      <View style={styles.text}>
        <HighlightedLine line={line.line} userPhrases={line.userPhrases} />
      </View>
      {startSec !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {formatDuration(startSec)}
        </AppText>
      )}
    </OptionalTouchable>
  );
}
