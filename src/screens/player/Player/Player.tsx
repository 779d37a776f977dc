import type {ReactElement} from 'react';

import {Screen} from '../../../components/layout';
import {Button, EmptyState} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import {useStopFinishedItem} from '../../../hooks/playback/useStopFinishedItem';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {CompletionView} from './CompletionView';
import {FirstRatingView} from './FirstRatingView';
import {NowPlayingView} from './NowPlayingView';
import {OutcomeSummary} from './OutcomeSummary';
import {PlayerFrame} from './PlayerFrame';
import {styles} from './styles';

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
        contentStyle={styles.centeredContent}
        footer={
          <Button label="Try again" onPress={() => controller.playItem(item)} />
        }>
        <OutcomeSummary
          icon="volume-x"
          title="This couldn’t play"
          message={errorMessage}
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
