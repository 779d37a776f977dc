import {findNextOccurrence} from '@sotto/domain/live';
import {SECOND_MS} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {useLiveOccurrences} from '../../../../hooks/live/useLiveOccurrences';
import {useServerNow} from '../../../../hooks/live/useServerClock';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {
  formatCountdown,
  formatSlotTime,
} from '../../../../services/live/formatLive';
import {MAX_CONSTRAINED_FONT_SCALE} from '../../../../theme';
import {AppText, MediaRow, Touchable} from '../../../ui';
import {getLiveArtwork} from '../getLiveArtwork';
import {styles} from './styles';

export function NextLiveCard(): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useServerNow(SECOND_MS);
  const occurrence = findNextOccurrence(useLiveOccurrences(), nowMs);
  const openLive = (): void => navigation.navigate(ROUTES.LIVE);

  if (!occurrence) {
    return (
      <MediaRow
        isCard
        hasChevron
        icon="radio"
        title="Live sessions"
        subtitle={`Free, at ${formatSlotTime('morning')} and ${formatSlotTime('evening')}`}
        onPress={openLive}
      />
    );
  }

  const isLive = nowMs >= occurrence.startMs;
  const countdown = formatCountdown(occurrence.startMs - nowMs);
  return (
    <MediaRow
      isCard
      hasChevron={isLive}
      artwork={getLiveArtwork(occurrence.slot, occurrence.event.title)}
      overline={
        isLive ? 'Live now' : `Live at ${formatSlotTime(occurrence.slot)}`
      }
      title={occurrence.event.title}
      onPress={openLive}
      trailing={
        !isLive && (
          <Touchable
            accessibilityLabel={`Begins in ${countdown}`}
            style={styles.countdown}
            onPress={openLive}>
            <AppText
              variant="spoken"
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              style={styles.digits}>
              {countdown}
            </AppText>
          </Touchable>
        )
      }
    />
  );
}
