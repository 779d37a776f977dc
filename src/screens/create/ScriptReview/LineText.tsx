import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {HighlightedLine} from '../../../components/features/sessions/HighlightedLine';
import {IconCaption, joinLabels, Touchable} from '../../../components/ui';
import {getLineError} from '../../../services/create/scriptProblems';
import {formatCount} from '../../../services/format/formatCount';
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
  return (
    <Touchable
      accessibilityLabel={joinLabels(`Line ${lineIndex + 1}: ${line}`, note)}
      accessibilityHint="Edits this line"
      style={[styles.line, error !== null && styles.invalidLine]}
      {...touchableProps}>
      <HighlightedLine line={line} userPhrases={userPhrases} />
      {note && (
        <IconCaption
          icon={error ? 'circle-alert' : 'hourglass'}
          color={error ? 'error' : 'textSecondary'}
          text={note}
        />
      )}
    </Touchable>
  );
}
