import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {HighlightedLine} from '../../../components/features/sessions/HighlightedLine';
import {Row} from '../../../components/layout';
import {AppText, Icon, joinLabels, Touchable} from '../../../components/ui';
import {getLineError} from '../../../services/create/scriptProblems';
import {formatCount} from '../../../services/format/formatCount';
import {sizes} from '../../../theme';
import {styles} from './styles';

interface LineTextProps {
  scriptLine: ScriptLine;
  lineIndex: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function LineText({
  scriptLine: {line, userPhrases, silenceSec},
  lineIndex,
  ...touchableProps
}: LineTextProps): ReactElement {
  const error = getLineError(line);
  const silence = silenceSec
    ? `Then ${formatCount(Math.round(silenceSec), 'second')} of quiet`
    : undefined;
  const note = error ?? silence;
  const noteColor = error ? 'error' : 'textSecondary';
  return (
    <Touchable
      accessibilityLabel={joinLabels(`Line ${lineIndex + 1}: ${line}`, note)}
      accessibilityHint="Edits this line"
      style={[styles.line, error !== null && styles.invalidLine]}
      {...touchableProps}>
      <HighlightedLine line={line} userPhrases={userPhrases} />
      {note && (
        <Row gap="xs">
          <Icon
            name={error ? 'circle-alert' : 'hourglass'}
            size={sizes.iconSmall}
            color={noteColor}
          />
          <AppText variant="caption" color={noteColor} style={styles.fill}>
            {note}
          </AppText>
        </Row>
      )}
    </Touchable>
  );
}
