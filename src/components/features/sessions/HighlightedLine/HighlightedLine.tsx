import {formatTypography} from '../../../../services/format/formatTypography';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {splitHighlights} from '../../../../services/create/splitHighlights';
import {AppText} from '../../../ui';

/** A script line with the user's own words in the accent colour. */
export function HighlightedLine({
  line,
  userPhrases = [],
}: Pick<ScriptLine, 'line' | 'userPhrases'>): ReactElement {
  // The shape of a quote depends on the character before it, which can be in another segment.
  const segments = splitHighlights(
    formatTypography(line),
    userPhrases.map(formatTypography),
  );

  return (
    <AppText variant="bodyLarge">
      {segments.map(({text, isHighlighted}, index) => (
        <AppText
          key={index}
          variant="bodyLarge"
          color={isHighlighted ? 'accent' : 'text'}>
          {text}
        </AppText>
      ))}
    </AppText>
  );
}
