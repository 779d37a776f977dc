import type {Modality} from '@sotto/domain/scripts';
import {isVoiceAllowed} from '@sotto/domain/sessions';
import {CLONE_VOICE_ID, VOICE_NAMES, type VoiceId} from '@sotto/domain/voices';
import type {ReactElement} from 'react';

import {useVoices} from '../../../../hooks/catalog/useVoices';
import {useCloneStatus} from '../../../../hooks/create/useCloneStatus';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {MediaRow, Skeleton} from '../../../ui';
import {type PreviewOption, PreviewSheet} from '../PreviewSheet';

const CLONE_OPTION: PreviewOption<VoiceId> = {
  id: CLONE_VOICE_ID,
  name: VOICE_NAMES[CLONE_VOICE_ID],
  description: 'A likeness of your pitch and tone.',
};

const CLONE_INVITATIONS = {
  none: 'Set it up in about a minute.',
  pending: 'It’s being prepared, and will be listed here soon.',
  failed: 'The last recording didn’t work. Try again.',
  ready: null,
  loading: null,
};

interface VoiceSheetProps {
  isVisible: boolean;
  modality: Modality;
  selectedId: VoiceId;
  onSelect: (voiceId: VoiceId) => void;
  onClose: () => void;
}

export function VoiceSheet({
  modality,
  ...sheetProps
}: VoiceSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const cloneStatus = useCloneStatus();
  const options = [...useVoices(), CLONE_OPTION].filter(({id}) =>
    isVoiceAllowed(id, modality, cloneStatus === 'ready'),
  );
  const invitation = CLONE_INVITATIONS[cloneStatus];

  function openCloneSetup(): void {
    sheetProps.onClose();
    navigation.navigate(ROUTES.VOICE_CLONE);
  }

  return (
    <PreviewSheet title="Choose a voice" options={options} {...sheetProps}>
      {options.length === 0 && <Skeleton shape="list" />}
      {modality === 'subliminal' && invitation && (
        <MediaRow
          icon="mic"
          title="Use your own voice"
          subtitle={invitation}
          isCard
          hasChevron
          onPress={openCloneSetup}
        />
      )}
    </PreviewSheet>
  );
}
