import {estimateSpokenDurationSec} from '@sotto/domain/pacing';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {Session} from '@sotto/domain/sessions';
import {type ReactElement, useMemo} from 'react';

import {Stack} from '../../../components/layout';
import {
  IconButton,
  IconCaption,
  MediaRow,
  Notice,
} from '../../../components/ui';
import {formatSessionSettings} from '../../../services/create/formatSession';
import {formatCount} from '../../../services/format/formatCount';
import {styles} from './styles';

interface ScriptSummaryProps {
  session: Session;
  script: ScriptLine[];
  isSaving: boolean;
  isLocked: boolean;
  onOpenOptions: () => void;
}

function formatEstimate(script: ScriptLine[], session: Session): string {
  const spokenMin = Math.ceil(estimateSpokenDurationSec(script, session) / 60);
  const filling =
    session.modality === 'subliminal' ? 'on repeat' : 'plus pauses';
  return `About ${spokenMin} min of speech, ${filling}`;
}

export function ScriptSummary({
  session,
  script,
  isSaving,
  isLocked,
  onOpenOptions,
}: ScriptSummaryProps): ReactElement {
  const estimate = useMemo(
    () => formatEstimate(script, session),
    [script, session],
  );
  const userLineCount = script.filter(
    ({userPhrases}) => userPhrases?.length,
  ).length;
  return (
    <Stack gap="sm">
      <MediaRow
        artwork={{modality: session.modality, seed: session.id}}
        title={session.title}
        subtitle={formatSessionSettings(session)}
        trailing={
          <IconButton
            icon="ellipsis"
            variant="quiet"
            accessibilityLabel="Script options"
            isLoading={isSaving}
            isDisabled={isLocked}
            style={styles.optionsButton}
            onPress={onOpenOptions}
          />
        }
      />
      <Stack gap="xs" style={styles.facts}>
        <IconCaption icon="clock" text={estimate} />
        {userLineCount > 0 && (
          <IconCaption
            icon="feather"
            color="accent"
            text={`Your own words are in ${formatCount(userLineCount, 'line')}`}
          />
        )}
      </Stack>
      {!session.isPersonalized && (
        <Notice
          icon="feather"
          title="Written from your theme"
          message="These are our words more than yours. Edit any line to make it your own."
        />
      )}
    </Stack>
  );
}
