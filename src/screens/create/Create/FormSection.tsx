import type {ReactElement, ReactNode} from 'react';

import {Stack} from '../../../components/layout';
import {AppText} from '../../../components/ui';
import {styles} from './styles';

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

export function FormSection({title, children}: FormSectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <AppText
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.sectionTitle}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
