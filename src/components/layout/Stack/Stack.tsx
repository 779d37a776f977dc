import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '../../../theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      style={[
        {gap: spacing[gap], alignItems: align, justifyContent: justify, flex},
        style,
      ]}
      {...viewProps}
    />
  );
}
