import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {Stack} from '../../../components/layout';
import {AppText, BreathingRing, useAnnouncement} from '../../../components/ui';
import {styles} from './styles';

const RING_TO_WINDOW_HEIGHT_RATIOS = {small: 0.13, large: 0.22};

interface StatusHeroProps {
  title: string;
  message?: string;
  size?: keyof typeof RING_TO_WINDOW_HEIGHT_RATIOS;
  /** Drawn inside the ring. */
  children: ReactNode;
}

export function StatusHero({
  title,
  message,
  size = 'large',
  children,
}: StatusHeroProps): ReactElement {
  const {height} = useWindowDimensions();
  useAnnouncement(title);
  return (
    <Stack
      align="center"
      justify="center"
      gap={size === 'large' ? 'xxl' : 'xl'}
      style={styles.hero}>
      <BreathingRing
        size={Math.round(height * RING_TO_WINDOW_HEIGHT_RATIOS[size])}>
        {children}
      </BreathingRing>
      <Stack gap="sm">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
    </Stack>
  );
}
