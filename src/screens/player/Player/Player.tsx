import {type ReactElement, useEffect} from 'react';

import {Screen} from '../../../components/layout';
import {EmptyState, ErrorState} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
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

  // Once its result has been seen, a finished or failed item leaves the mini-player too.
  useEffect(
    () => () => {
      if (['completed', 'failed'].includes(controller.state.current.status)) {
        controller.stop();
      }
    },
    [controller],
  );

  if (!item) {
    return (
      <Screen>
        <EmptyState
          icon="headphones"
          message="Nothing is playing right now."
          action={{label: 'Close', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (errorMessage) {
    return (
      <PlayerFrame item={item}>
        <ErrorState
          title={`Couldn’t play “${item.title}”`}
          message={errorMessage}
          onRetry={() => controller.playItem(item)}
        />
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
