import {AFFIRMATION_LIMITS} from '@sotto/domain/profile';
import {countCharacters} from '@sotto/domain/schemas';
import type {ComponentProps, ReactElement} from 'react';

import {TextField} from '../../../ui';

const MIN_COUNTED_CHARACTER_COUNT = 100;

interface AffirmationFieldProps extends ComponentProps<typeof TextField> {
  onChangeText(text: string): void;
}

/** Wraps like a paragraph but holds one line: a pasted line break becomes a space. */
export function AffirmationField({
  onChangeText,
  ...fieldProps
}: AffirmationFieldProps): ReactElement {
  const isNearLimit =
    countCharacters(fieldProps.value) >= MIN_COUNTED_CHARACTER_COUNT;
  return (
    <TextField
      isLabelHidden
      placeholder="I am…"
      multiline
      minLines={1}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      maxCharacters={isNearLimit ? AFFIRMATION_LIMITS.max : undefined}
      onChangeText={text => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      {...fieldProps}
    />
  );
}
