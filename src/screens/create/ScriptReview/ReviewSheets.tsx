import {calculateSessionCost} from '@sotto/domain/credits';
import type {Session} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';

import {VoiceSheet} from '../../../components/features/create/VoiceSheet';
import {ReportSheet} from '../../../components/features/safety/ReportSheet';
import {
  ActionSheet,
  ConfirmSheet,
  OptionSheet,
  type SheetAction,
} from '../../../components/modals';
import {AppText, Notice} from '../../../components/ui';
import {listLengthOptions} from '../../../services/create/lengthOptions';
import {formatCount} from '../../../services/format/formatCount';
import type {ScriptReviewState} from './useScriptReview';

export type SheetName =
  'options' | 'regenerate' | 'length' | 'voice' | 'report';

interface ReviewSheetsProps {
  session: Session;
  review: ScriptReviewState;
  sheetName: SheetName | null;
  onChangeSheet: (sheetName: SheetName | null) => void;
}

export function ReviewSheets({
  session,
  review: {hasEdits, regeneration, voiceChange},
  sheetName,
  onChangeSheet,
}: ReviewSheetsProps): ReactElement {
  const isProgramSession = session.source === 'program';
  const actions: SheetAction[] = [
    {
      label: 'Change the voice',
      icon: 'audio-lines',
      onPress: () => onChangeSheet('voice'),
    },
    {
      label: 'Change the length',
      description: isProgramSession ? 'Set by your program' : undefined,
      icon: 'clock',
      isDisabled: isProgramSession,
      onPress: () => onChangeSheet('length'),
    },
    {
      label: 'Report this script',
      icon: 'flag',
      onPress: () => onChangeSheet('report'),
    },
  ];
  const lengthOptions = listLengthOptions(session.modality).map(lengthMin => ({
    value: lengthMin,
    label: `${lengthMin} minutes · ${formatCount(calculateSessionCost(lengthMin), 'credit')}`,
  }));

  function closeSheet(): void {
    onChangeSheet(null);
  }

  function confirmRegeneration(): void {
    closeSheet();
    regeneration.run();
  }

  function changeLength(lengthMin: number): void {
    if (lengthMin !== session.lengthMin) {
      regeneration.run(lengthMin);
    }
  }

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'options'}
        title={session.title}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={sheetName === 'regenerate'}
        title="Write a new script?"
        message="It’s free, but it replaces this one, and your edits will be lost."
        confirmLabel="Discard edits and rewrite"
        cancelLabel="Keep my edits"
        isDestructive
        onConfirm={confirmRegeneration}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={sheetName === 'length'}
        title="Choose a length"
        options={lengthOptions}
        value={session.lengthMin}
        onSelect={changeLength}
        onClose={closeSheet}>
        {hasEdits ? (
          <Notice
            variant="error"
            message="We’ll write a new script to fit, and your edits will be lost."
          />
        ) : (
          <AppText color="textSecondary">
            We’ll write a new script to fit, for free.
          </AppText>
        )}
      </OptionSheet>
      <VoiceSheet
        isVisible={sheetName === 'voice'}
        modality={session.modality}
        selectedId={session.voiceId}
        onSelect={voiceChange.run}
        onClose={closeSheet}
      />
      <ReportSheet
        target={
          sheetName === 'report'
            ? {kind: 'script', sessionId: session.id}
            : null
        }
        onClose={closeSheet}
      />
    </>
  );
}
