import type {PropsWithChildren, ReactElement} from 'react';

import {Stack} from '../../../layout';
import {AppText} from '../../../ui';

export function FormIntro({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <Stack gap="sm">
      <AppText variant="title">{title}</AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {children}
      </AppText>
    </Stack>
  );
}
