import {countCharacters} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import {AppText} from '../AppText';

interface CharacterCounterProps {
  text: string;
  maxCharacters: number;
}

export function CharacterCounter({
  text,
  maxCharacters,
}: CharacterCounterProps): ReactElement {
  // The schemas trim before they count.
  const characterCount = countCharacters(text.trim());
  return (
    <AppText
      variant="caption"
      color={characterCount > maxCharacters ? 'error' : 'textSecondary'}>
      {`${characterCount.toLocaleString('en-US')} / ${maxCharacters.toLocaleString('en-US')}`}
    </AppText>
  );
}
