import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {Screen} from '../../../components/layout';
import {Button, EmptyState, Icon} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import {useStopFinishedItem} from '../../../hooks/playback/useStopFinishedItem';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {sizes} from '../../../theme';
import {CompletionView} from './CompletionView';
import {FirstRatingView} from './FirstRatingView';
import {NowPlayingView} from './NowPlayingView';
import {PlayerFrame} from './PlayerFrame';

export function Player(): ReactElement {
  const navigation = useAppNavigation();
  const {controller} = useAudioServices();
  const item = usePlaybackState(state => state.item);
  const errorMessage = usePlaybackState(state => state.errorMessage);
  const isCompleted = usePlaybackState(state => state.status === 'completed');
  const isAwaitingRating = usePlaybackState(state => state.isAwaitingRating);
  useStopFinishedItem();

  if (!item) {
    return (
      <Screen>
        <EmptyState
          icon="headphones"
          title="All quiet"
          message="Nothing is playing right now."
          action={{label: 'Close', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (errorMessage) {
    return (
      <PlayerFrame
        item={item}
        footer={
          <Button label="Try again" onPress={() => controller.playItem(item)} />
        }>
        <StatusHero title="This couldn’t play" message={errorMessage}>
          <Icon name="volume-x" size={sizes.touchTarget} color="error" />
        </StatusHero>
      </PlayerFrame>
    );
  }
  if (isCompleted) {
    return <CompletionView item={item} />;
  }
  return isAwaitingRating ? (
    <FirstRatingView item={item} />
  ) : (
    <NowPlayingView key={item.audioPath} item={item} />
  );
}
