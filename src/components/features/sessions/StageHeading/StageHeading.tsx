import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {AppText} from '../../../ui';
import {styles} from './styles';

interface StageHeadingProps {
  lines: ScriptLine[];
  lineIndex: number;
}

/** Draws nothing unless the line at `lineIndex` starts a stage. */
export function StageHeading({
  lines,
  lineIndex,
}: StageHeadingProps): ReactElement | null {
  const stage = lines[lineIndex]?.stage;

  return stage && stage !== lines[lineIndex - 1]?.stage ? (
    <AppText
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.heading}>
      {stage}
    </AppText>
  ) : null;
}
