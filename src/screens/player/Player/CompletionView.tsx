import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {Button, Icon} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {
  hasRatings,
  type PlayableItem,
} from '../../../services/playback/PlayableItem';
import {sizes} from '../../../theme';
import {PlayerFrame} from './PlayerFrame';
import {RatingScale} from './RatingScale';
import {useRatings} from './useRatings';

const TITLES: Record<PlayableItem['kind'], string> = {
  session: 'Session complete',
  library: 'Session complete',
  reset: 'Reset complete',
  live: 'This session has ended',
};

export function CompletionView({item}: {item: PlayableItem}): ReactElement {
  const navigation = useAppNavigation();
  const {controller} = useAudioServices();
  const [{ratingBefore, ratingAfter}, updateRatings] = useRatings(item);
  const summary =
    ratingBefore === null || ratingAfter === null
      ? item.title
      : `You started at ${ratingBefore} and finished at ${ratingAfter}.`;

  return (
    <PlayerFrame
      item={item}
      gap="xl"
      footer={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          {item.kind !== 'live' && (
            <Button
              label="Play again"
              variant="quiet"
              onPress={() => controller.playItem(item)}
            />
          )}
        </>
      }>
      <StatusHero
        title={TITLES[item.kind]}
        message={summary}
        size={hasRatings(item) ? 'small' : 'large'}>
        <Icon name="check" size={sizes.touchTarget} />
      </StatusHero>
      {hasRatings(item) && (
        <RatingScale
          question="How strong is it now?"
          value={ratingAfter}
          onChange={rating => updateRatings({ratingAfter: rating})}
        />
      )}
    </PlayerFrame>
  );
}
