import type {ReactElement} from 'react';

import {Stack, type StackProps} from '../Stack';
import {styles} from './styles';

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}
