import {type ReactElement, useState} from 'react';

import type {LoadedSession} from '../../../components/features/create/SessionLoader';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {IconButton, Skeleton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDoubleTapGuard} from '../../../hooks/useDoubleTapGuard';
import {getSafetyResult} from '../../../services/safety/getSafetyResult';
import {ApprovalFooter} from './ApprovalFooter';
import {EditingFooter} from './EditingFooter';
import {ReviewSheets, type SheetName} from './ReviewSheets';
import {ScriptList} from './ScriptList';
import {ScriptSummary} from './ScriptSummary';
import {styles} from './styles';
import {useScriptReview} from './useScriptReview';

export function ScriptEditor(loadedSession: LoadedSession): ReactElement {
  const {session} = loadedSession;
  const navigation = useAppNavigation();
  const review = useScriptReview(loadedSession);
  const {edits, approval, regeneration, voiceChange} = review;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // Approve, which spends credits, takes the position of Done.
  const isEditingFooterVisible = useDoubleTapGuard(edits.lineEdit !== null);
  const flaggedLineIndex = approval.error?.details.lineIndex ?? 0;

  function openSheet(name: SheetName): void {
    edits.closeLine();
    setSheetName(name);
  }

  function requestRegeneration(): void {
    if (review.hasEdits) {
      openSheet('regenerate');
    } else {
      regeneration.run();
    }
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
          onPress={requestRegeneration}
        />
      }
    />
  );
  const summary = (
    <ScriptSummary
      session={session}
      script={edits.script}
      isSaving={voiceChange.isPending}
      isLocked={approval.isPending || regeneration.isPending}
      onOpenOptions={() => openSheet('options')}
    />
  );
  const footer = isEditingFooterVisible ? (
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
      <ReviewSheets
        session={session}
        review={review}
        sheetName={sheetName}
        onChangeSheet={setSheetName}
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
