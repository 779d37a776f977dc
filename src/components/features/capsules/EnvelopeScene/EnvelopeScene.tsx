import type {ComponentProps, ReactElement} from 'react';

import {Stack} from '../../../layout';
import {AppText, useAnnouncement} from '../../../ui';
import {Envelope} from '../Envelope';
import {styles} from './styles';

interface EnvelopeSceneProps extends ComponentProps<typeof Envelope> {
  overline: string;
  title: string;
  message: string;
}

export function EnvelopeScene({
  overline,
  title,
  message,
  ...envelopeProps
}: EnvelopeSceneProps): ReactElement {
  useAnnouncement(`${overline}. ${message}`);
  return (
    <Stack gap="xxl" justify="center" style={styles.scene}>
      <Envelope {...envelopeProps} />
      <Stack gap="sm">
        <AppText variant="overline" color="accent" align="center">
          {overline}
        </AppText>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          {message}
        </AppText>
      </Stack>
    </Stack>
  );
}
