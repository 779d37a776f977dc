import {useIsCompact} from '../../../hooks/useIsCompact';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {ScrollArea} from '../../../components/layout';
import {IconButton} from '../../../components/ui';
import {useScript} from '../../../hooks/playback/useScript';
import type {PlayableItem} from '../../../services/playback/PlayableItem';
import {RingCaption} from './captions/RingCaption';
import {TappingCaption} from './captions/TappingCaption';
import {SoundSheet} from './controls/SoundSheet';
import {SubliminalControls} from './controls/SubliminalControls';
import {Timeline} from './controls/Timeline';
import {TransportControls} from './controls/TransportControls';
import {ItemDetails} from './ItemDetails';
import {PlayerFrame} from './PlayerFrame';
import {ScriptPanel} from './ScriptPanel';
import {styles} from './styles';

export function NowPlayingView({item}: {item: PlayableItem}): ReactElement {
  const scriptResource = useScript(item);
  const script = scriptResource.data ?? null;
  const [isScriptVisible, setIsScriptVisible] = useState(false);
  const [isSoundSheetVisible, setIsSoundSheetVisible] = useState(false);
  const isTitleInHeader = useIsCompact();
  const isSubliminal = item.modality === 'subliminal';

  return (
    <PlayerFrame
      item={item}
      title={isTitleInHeader ? item.title : undefined}
      isScrollable={false}
      hasGutter={false}
      headerButton={
        <IconButton
          icon="music"
          accessibilityLabel="Music and sound"
          onPress={() => setIsSoundSheetVisible(true)}
        />
      }
      footer={
        <View>
          <Timeline item={item} />
          <TransportControls
            isLive={item.kind === 'live'}
            isScriptVisible={isScriptVisible}
            onToggleScript={() => setIsScriptVisible(!isScriptVisible)}
          />
        </View>
      }>
      {isScriptVisible ? (
        <ScriptPanel item={item} scriptResource={scriptResource} />
      ) : (
        <ScrollArea hasFooter contentStyle={styles.body}>
          {item.modality === 'eft' ? (
            <TappingCaption script={script} />
          ) : (
            <RingCaption script={script} isSubliminal={isSubliminal} />
          )}
          <ItemDetails item={item} hasTitle={!isTitleInHeader} />
          {isSubliminal && <SubliminalControls />}
        </ScrollArea>
      )}
      <SoundSheet
        modality={item.modality}
        isVisible={isSoundSheetVisible}
        onClose={() => setIsSoundSheetVisible(false)}
      />
    </PlayerFrame>
  );
}
