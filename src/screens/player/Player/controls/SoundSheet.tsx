import {
  isMixingWithOthers,
  MUSIC_VOLUME_LIMITS_PERCENT,
} from '@sotto/domain/playback';
import type {Modality} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {BottomSheet} from '../../../../components/modals';
import {Notice, SwitchRow} from '../../../../components/ui';
import {useMixSettings} from '../../../../hooks/playback/useMixSettings';
import {playerSlice} from '../../../../store/player/playerSlice';
import {useAppDispatch, useAppSelector} from '../../../../store/typedHooks';
import {LevelSlider} from './LevelSlider';
import {MusicOptions} from './MusicOptions';

interface SoundSheetProps {
  modality: Modality;
  isVisible: boolean;
  onClose(): void;
}

export function SoundSheet({
  modality,
  ...sheetProps
}: SoundSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [settings, updateSettings] = useMixSettings();
  const hasTappingHaptics = useAppSelector(
    state => state.player.hasTappingHaptics,
  );

  return (
    <BottomSheet title="Music and sound" {...sheetProps}>
      {modality === 'eft' && (
        <SwitchRow
          title="Feel the pace"
          subtitle="Your phone taps along at each point"
          value={hasTappingHaptics}
          onValueChange={value =>
            dispatch(playerSlice.actions.setHasTappingHaptics(value))
          }
        />
      )}
      {isMixingWithOthers(modality, settings) ? (
        <Notice
          icon="layers"
          message="Sotto’s music is off while you mix with other audio."
          action={{
            label: 'Stop mixing',
            onPress: () => updateSettings({shouldMixWithOthers: false}),
          }}
        />
      ) : (
        <>
          <LevelSlider
            label="Music volume"
            value={settings.musicVolumePercent}
            valueText={`${settings.musicVolumePercent}%`}
            limits={MUSIC_VOLUME_LIMITS_PERCENT}
            step={5}
            onChange={musicVolumePercent =>
              updateSettings({musicVolumePercent})
            }
          />
          <MusicOptions />
        </>
      )}
    </BottomSheet>
  );
}
