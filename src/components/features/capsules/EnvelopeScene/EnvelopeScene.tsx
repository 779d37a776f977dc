import type {ComponentProps, ReactElement} from 'react';

import {Stack} from '../../../layout';
import {AppText, useAnnouncement} from '../../../ui';
import {Envelope} from '../Envelope';
import {styles} from './styles';

const MAX_LARGE_TITLE_LENGTH = 32;

interface EnvelopeSceneProps extends ComponentProps<typeof Envelope> {
  overline: string;
  title: string;
  message: string;
  /** False leaves no room above the envelope for its flap. */
  canOpen?: boolean;
}

export function EnvelopeScene({
  overline,
  title,
  message,
  canOpen = true,
  ...envelopeProps
}: EnvelopeSceneProps): ReactElement {
  useAnnouncement(`${overline}. ${message}`);
  return (
    <Stack
      gap="xxl"
      justify="center"
      style={[styles.scene, canOpen && styles.flapClearance]}>
      <Envelope {...envelopeProps} />
      <Stack gap="sm" style={styles.text}>
        <AppText variant="overline" color="accent" align="center">
          {overline}
        </AppText>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          {message}
        </AppText>
      </Stack>
    </Stack>
  );
}
