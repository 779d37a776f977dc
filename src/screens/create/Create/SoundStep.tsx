import {calculateSessionCost} from '@sotto/domain/credits';
import {MODALITY_LABELS} from '@sotto/domain/scripts';
import type {DraftSettings} from '@sotto/domain/sessions';
import {THEME_LABELS} from '@sotto/domain/themes';
import {VOICE_NAMES} from '@sotto/domain/voices';
import {type ReactElement, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {
  type PreviewOption,
  PreviewSheet,
} from '../../../components/features/create/PreviewSheet';
import {VoiceSheet} from '../../../components/features/create/VoiceSheet';
import {
  CoverCard,
  Group,
  ListGroup,
  ListRow,
  MediaRow,
} from '../../../components/ui';
import {useMusicTracks} from '../../../hooks/catalog/useMusicTracks';
import {formatCount} from '../../../services/format/formatCount';
import {ENDING_OPTIONS, FormatRow, STYLE_OPTIONS} from './FormatRow';
import {LengthPicker} from './LengthPicker';
import {MODALITY_ARTWORK} from './ModalityStep';
import type {CreateForm} from './useCreateForm';

const MIN_COVER_WINDOW_HEIGHT = 800;

const NO_MUSIC_OPTION: PreviewOption<null> = {
  id: null,
  name: 'No music',
  description: 'Only the voice.',
};

interface SoundStepProps {
  form: CreateForm;
  settings: DraftSettings;
}

export function SoundStep({
  form: {updateValues},
  settings,
}: SoundStepProps): ReactElement {
  const {modality, style, ending} = settings.format;
  const musicOptions = [NO_MUSIC_OPTION, ...useMusicTracks()];
  const [sheetName, setSheetName] = useState<'voice' | 'music' | null>(null);
  const cost = formatCount(calculateSessionCost(settings.lengthMin), 'credit');
  const {height, fontScale} = useWindowDimensions();
  // On a short screen or with large text, the cover would push every control out of view.
  const Summary =
    height / fontScale < MIN_COVER_WINDOW_HEIGHT ? MediaRow : CoverCard;

  return (
    <>
      <Summary
        artwork={MODALITY_ARTWORK[modality]}
        overline={settings.themeId && THEME_LABELS[settings.themeId]}
        title={MODALITY_LABELS[modality]}
        subtitle={`${settings.lengthMin} min · ${cost}`}
      />
      <Group title="Length in minutes">
        <LengthPicker
          modality={modality}
          lengthMin={settings.lengthMin}
          onChange={lengthMin => updateValues({lengthMin})}
        />
      </Group>
      <ListGroup>
        {style && (
          <FormatRow
            title="Style"
            icon="leaf"
            options={STYLE_OPTIONS}
            value={style}
            onSelect={value => updateValues({style: value})}
          />
        )}
        {ending && (
          <FormatRow
            title="Ending"
            icon="sunrise"
            options={ENDING_OPTIONS}
            value={ending}
            onSelect={value => updateValues({ending: value})}
          />
        )}
        <ListRow
          icon="audio-lines"
          title="Voice"
          value={VOICE_NAMES[settings.voiceId]}
          onPress={() => setSheetName('voice')}
        />
        <ListRow
          icon="music"
          title="Music"
          value={musicOptions.find(({id}) => id === settings.musicId)?.name}
          onPress={() => setSheetName('music')}
        />
      </ListGroup>
      <VoiceSheet
        isVisible={sheetName === 'voice'}
        modality={modality}
        selectedId={settings.voiceId}
        onSelect={voiceId => updateValues({voiceId})}
        onClose={() => setSheetName(null)}
      />
      <PreviewSheet<string | null>
        isVisible={sheetName === 'music'}
        title="Choose the music"
        options={musicOptions}
        selectedId={settings.musicId}
        onSelect={musicId => updateValues({musicId})}
        onClose={() => setSheetName(null)}
      />
    </>
  );
}
