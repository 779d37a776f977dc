import {useIllustrationHeight} from './useIllustrationHeight';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {type ReactElement, useState} from 'react';

import {TappingFigure} from '../../../components/features/player/TappingFigure';
import {Stack} from '../../../components/layout';
import {Button} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import type {PlayableItem} from '../../../services/playback/PlayableItem';
import {PlayerFrame} from './PlayerFrame';
import {RatingScale} from './RatingScale';
import {styles} from './styles';
import {useRatings} from './useRatings';

export function FirstRatingView({item}: {item: PlayableItem}): ReactElement {
  const {controller} = useAudioServices();
  const isCompact = useIsCompact();
  const illustrationHeight = useIllustrationHeight();
  const [, updateRatings] = useRatings(item);
  const [rating, setRating] = useState<number | null>(null);

  function startWithRating(): void {
    updateRatings({ratingBefore: rating});
    controller.play();
  }

  return (
    <PlayerFrame
      item={item}
      gap="xl"
      contentStyle={styles.centeredContent}
      footer={
        <>
          <Button
            label="Start tapping"
            isDisabled={rating === null}
            onPress={startWithRating}
          />
          <Button
            label="Skip the rating"
            variant="quiet"
            onPress={() => controller.play()}
          />
        </>
      }>
      {!isCompact && (
        <Stack align="center">
          <TappingFigure
            height={illustrationHeight}
            activePoint={undefined}
            isPulsing={false}
          />
        </Stack>
      )}
      <RatingScale
        question="Before you start, how strong is the feeling?"
        value={rating}
        onChange={setRating}
      />
    </PlayerFrame>
  );
}
