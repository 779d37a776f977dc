import {estimateSpokenDurationSec} from '@sotto/domain/pacing';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {Session} from '@sotto/domain/sessions';
import {type ReactElement, useMemo} from 'react';

import {Row, Stack} from '../../../components/layout';
import {
  AppText,
  Icon,
  IconButton,
  MediaRow,
  Notice,
} from '../../../components/ui';
import {formatSessionSettings} from '../../../services/create/formatSession';
import {formatCount} from '../../../services/format/formatCount';
import {sizes} from '../../../theme';
import {styles} from './styles';

interface ScriptSummaryProps {
  session: Session;
  script: ScriptLine[];
  isSaving: boolean;
  onOpenOptions: () => void;
}

function formatEstimate(script: ScriptLine[], session: Session): string {
  const spokenMin = Math.ceil(estimateSpokenDurationSec(script, session) / 60);
  const filling =
    session.modality === 'subliminal' ? 'on repeat' : 'with pauses between';
  return `${formatCount(script.length, 'line')} · about ${spokenMin} min of speech, ${filling}`;
}

export function ScriptSummary({
  session,
  script,
  isSaving,
  onOpenOptions,
}: ScriptSummaryProps): ReactElement {
  const estimate = useMemo(
    () => formatEstimate(script, session),
    [script, session],
  );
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
            onPress={onOpenOptions}
          />
        }
      />
      <Row gap="sm" style={styles.estimate}>
        <Icon name="clock" size={sizes.iconSmall} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {estimate}
        </AppText>
      </Row>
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
