import {FOCUS_LIMITS} from '@sotto/domain/profile';
import type {ReactElement} from 'react';

import {TextField} from '../../../ui';

interface FocusFieldProps {
  value: string;
  error: string | null;
  readOnly: boolean;
  onChangeText(focus: string): void;
}

export function FocusField(props: FocusFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      label="Your focus"
      isLabelHidden
      placeholder="I want to…"
      hint="A sentence or two is plenty."
      multiline
      maxCharacters={FOCUS_LIMITS.max}
    />
  );
}
