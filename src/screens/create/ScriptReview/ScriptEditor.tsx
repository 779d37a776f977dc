import {type ReactElement, useState} from 'react';

import type {LoadedSession} from '../../../components/features/create/SessionLoader';
import {VoiceSheet} from '../../../components/features/create/VoiceSheet';
import {ReportSheet} from '../../../components/features/safety/ReportSheet';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {ActionSheet, ConfirmSheet} from '../../../components/modals';
import {IconButton, Skeleton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getSafetyResult} from '../../../services/safety/getSafetyResult';
import {ApprovalFooter} from './ApprovalFooter';
import {EditingFooter} from './EditingFooter';
import {ScriptList} from './ScriptList';
import {ScriptSummary} from './ScriptSummary';
import {styles} from './styles';
import {useScriptReview} from './useScriptReview';

type SheetName = 'options' | 'regenerate' | 'voice' | 'report';

export function ScriptEditor(loadedSession: LoadedSession): ReactElement {
  const {session} = loadedSession;
  const navigation = useAppNavigation();
  const review = useScriptReview(loadedSession);
  const {edits, approval, regeneration, voiceChange} = review;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const flaggedLineIndex = approval.error?.details.lineIndex ?? 0;

  function openSheet(name: SheetName): void {
    edits.closeLine();
    setSheetName(name);
  }

  function closeSheet(): void {
    setSheetName(null);
  }

  function regenerateScript(): void {
    closeSheet();
    approval.clearError();
    regeneration.run();
  }

  function editFlaggedLine(): void {
    approval.clearError();
    edits.openLine(flaggedLineIndex);
  }

  const header = (
    <ScreenHeader
      title="Your script"
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon="refresh-cw"
          accessibilityLabel="Write a new script"
          isLoading={regeneration.isPending}
          isDisabled={approval.isPending}
          onPress={
            review.hasEdits ? () => openSheet('regenerate') : regenerateScript
          }
        />
      }
    />
  );
  const summary = (
    <ScriptSummary
      session={session}
      script={edits.script}
      isSaving={voiceChange.isPending}
      onOpenOptions={() => openSheet('options')}
    />
  );
  const footer = edits.lineEdit ? (
    <EditingFooter edits={edits} />
  ) : (
    <ApprovalFooter creditCost={session.creditCost} review={review} />
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isScrollable={false}
      hasGutter={false}
      gap="none">
      {edits.isLoaded && !regeneration.isPending ? (
        <ScriptList
          header={summary}
          edits={edits}
          isLocked={approval.isPending}
        />
      ) : (
        <Stack gap="xl" style={styles.gutter}>
          {summary}
          <Skeleton shape="text" />
        </Stack>
      )}
      <ActionSheet
        isVisible={sheetName === 'options'}
        title={session.title}
        actions={[
          {
            label: 'Change the voice',
            icon: 'audio-lines',
            onPress: () => setSheetName('voice'),
          },
          {
            label: 'Report this script',
            icon: 'flag',
            onPress: () => setSheetName('report'),
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={sheetName === 'regenerate'}
        title="Write a new script?"
        message="It’s free, but it replaces this one, and your edits will be lost."
        confirmLabel="Discard edits and rewrite"
        cancelLabel="Keep my edits"
        isDestructive
        onConfirm={regenerateScript}
        onClose={closeSheet}
      />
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
      <SafetyModal
        result={getSafetyResult(approval.error)}
        lineLabel={`Line ${flaggedLineIndex + 1}`}
        lineText={edits.script[flaggedLineIndex]?.line}
        onEdit={editFlaggedLine}
        onContinue={() => approval.run({isConfirmed: true})}
      />
    </Screen>
  );
}
