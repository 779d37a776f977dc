import type {CloneEnrollment} from '@sotto/domain/voiceClone';
import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {PreviewButton} from '../../../components/features/player/PreviewButton';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useProfile} from '../../../hooks/account/useProfile';
import {useAudioPreview} from '../../../hooks/playback/useAudioPreview';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatTimestamp} from '../../../services/format/formatDate';
import {CloneScreen} from './CloneScreen';

/** The screens that have a choice of voice. */
const VOICE_CHOICE_ROUTES: string[] = [ROUTES.CREATE, ROUTES.SCRIPT_REVIEW];

interface ReadyViewProps {
  enrollment: CloneEnrollment;
  hasFailedResubmission: boolean;
  onReplace: () => void;
  onDelete: () => void;
}

function NextStepButton(): ReactElement {
  const navigation = useAppNavigation();
  const {hasAccess} = useMembership();
  if (!hasAccess) {
    return (
      <Button
        label="Renew to use it"
        onPress={() => navigation.navigate(ROUTES.PAYWALL)}
      />
    );
  }
  const isChoosingVoice = navigation
    .getState()
    .routes.some(({name}) => VOICE_CHOICE_ROUTES.includes(name));
  return isChoosingVoice ? (
    <Button label="Back to your subliminal" onPress={navigation.goBack} />
  ) : (
    <Button
      label="Create a subliminal"
      onPress={() =>
        navigation.replace(ROUTES.CREATE, {modality: 'subliminal'})
      }
    />
  );
}

export function ReadyView({
  enrollment,
  hasFailedResubmission,
  onReplace,
  onDelete,
}: ReadyViewProps): ReactElement {
  const {hasAccess} = useMembership();
  const {timezone} = useProfile();
  const preview = useAudioPreview();
  return (
    <CloneScreen footer={<NextStepButton />}>
      {hasFailedResubmission && hasAccess && (
        <Notice
          variant="error"
          message="We couldn’t use your new recordings, so your voice is unchanged."
          action={{label: 'See why', onPress: onReplace}}
        />
      )}
      <ErrorNotice message={preview.errorMessage} />
      <StatusHero
        title="Your voice is ready"
        message="A likeness of your pitch and tone, for your subliminals only.">
        <PreviewButton
          preview={preview}
          source={{audioPath: enrollment.previewPath}}
          name="your voice"
          size="extraLarge"
          variant="primary"
        />
      </StatusHero>
      <ListGroup>
        {hasAccess && (
          <ListRow
            icon="mic"
            title="Record again"
            subtitle={`Last recorded ${formatTimestamp(enrollment.enrolledAt, timezone)}`}
            onPress={onReplace}
          />
        )}
        <ListRow
          icon="trash"
          title="Delete voice clone"
          isDestructive
          onPress={onDelete}
        />
      </ListGroup>
    </CloneScreen>
  );
}
