import {useIsCompact} from '../../../../hooks/useIsCompact';
import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppText, BreathingRing, useAnnouncement} from '../../../ui';
import {styles} from './styles';

const RING_TO_WINDOW_HEIGHT_RATIOS = {small: 0.13, large: 0.2};

interface StatusHeroProps {
  title: string;
  message?: string;
  /** A short screen leaves a small ring out, to make room for the content below. */
  size?: keyof typeof RING_TO_WINDOW_HEIGHT_RATIOS;
  /** Drawn inside the ring. */
  children: ReactNode;
}

/** Shows and announces a status, centered in the height that the other content leaves. */
export function StatusHero({
  title,
  message,
  size = 'large',
  children,
}: StatusHeroProps): ReactElement {
  const {height} = useWindowDimensions();
  const isCompact = useIsCompact();
  useAnnouncement(title);

  return (
    <View style={styles.hero}>
      {(size === 'large' || !isCompact) && (
        <View style={isCompact ? styles.compactRing : styles.ring}>
          <BreathingRing
            size={Math.round(height * RING_TO_WINDOW_HEIGHT_RATIOS[size])}>
            {children}
          </BreathingRing>
        </View>
      )}
      <AppText variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
