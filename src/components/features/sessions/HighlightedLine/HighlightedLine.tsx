import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {splitHighlights} from '../../../../services/create/splitHighlights';
import {AppText} from '../../../ui';

/** A script line with the user's own words in the accent colour. */
export function HighlightedLine({
  line,
  userPhrases = [],
}: Pick<ScriptLine, 'line' | 'userPhrases'>): ReactElement {
  return (
    <AppText variant="bodyLarge">
      {splitHighlights(line, userPhrases).map(
        ({text, isHighlighted}, index) => (
          <AppText
            key={index}
            variant="bodyLarge"
            color={isHighlighted ? 'accent' : 'text'}>
            {text}
          </AppText>
        ),
      )}
    </AppText>
  );
}
