import {getItemArtwork} from '../../../components/features/player/getItemArtwork';
import type {ComponentProps, ReactElement, ReactNode} from 'react';

import {Screen, ScreenHeader} from '../../../components/layout';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getItemLabel} from '../../../services/playback/getItemLabel';
import type {PlayableItem} from '../../../services/playback/PlayableItem';

interface PlayerFrameProps extends ComponentProps<typeof Screen> {
  item: PlayableItem;
  title?: string;
  headerButton?: ReactNode;
}

export function PlayerFrame({
  item,
  title = getItemLabel(item),
  headerButton,
  ...screenProps
}: PlayerFrameProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      artwork={getItemArtwork(item)}
      header={
        <ScreenHeader
          title={title}
          backVariant="collapse"
          trailing={headerButton}
          onBack={navigation.goBack}
        />
      }
      {...screenProps}
    />
  );
}
