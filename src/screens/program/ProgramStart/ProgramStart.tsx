import {ReconnectButton} from '../../../components/features/app/ReconnectButton';
import {getDayDate, PROGRAM_DAY_COUNT} from '@sotto/domain/practice';
import {FOCUS_LIMITS} from '@sotto/domain/profile';
import type {LocalDate} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {PROGRAM_ARTWORK} from '../../../components/features/practice/practiceArtwork';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {Screen, ScreenHeader} from '../../../components/layout';
import {ConfirmSheet} from '../../../components/modals';
import {
  AppText,
  type Benefit,
  BenefitList,
  Button,
  TextField,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useToday} from '../../../hooks/useToday';
import {formatDate} from '../../../services/format/formatDate';
import {getSafetyResult} from '../../../services/safety/getSafetyResult';
import {useProgramStart} from './useProgramStart';

function listBenefits(today: LocalDate): Benefit[] {
  const endDate = formatDate(getDayDate(today, PROGRAM_DAY_COUNT));
  return [
    {icon: 'book-open', text: 'A short teaching and one task a day'},
    {
      icon: 'headphones',
      text: 'A personal session each week, included',
    },
    {icon: 'calendar-check', text: `From today to ${endDate}`},
  ];
}

export function ProgramStart(): ReactElement {
  const navigation = useAppNavigation();
  const {hasAccess} = useMembership();
  const isOnline = useIsOnline();
  const today = useToday();
  const {start, ...form} = useProgramStart();
  const safetyResult = getSafetyResult(start.error);
  const header = (
    <ScreenHeader title="New program" onBack={navigation.goBack} />
  );

  if (!hasAccess) {
    return (
      <Screen header={header}>
        <MembershipLock feature="program" />
      </Screen>
    );
  }
  return (
    <Screen
      artwork={PROGRAM_ARTWORK}
      gap="gutter"
      header={header}
      footer={
        isOnline ? (
          <Button
            label="Begin day 1"
            isLoading={start.isPending}
            onPress={form.submitForm}
          />
        ) : (
          <ReconnectButton label="Reconnect to begin" />
        )
      }>
      <AppText variant="title">What would you like to give 90 days to?</AppText>
      <TextField
        label="Your focus"
        hint="One thing, in your own words."
        multiline
        minLines={3}
        maxCharacters={FOCUS_LIMITS.max}
        value={form.focus}
        error={form.focusError ?? (safetyResult ? null : start.errorMessage)}
        onChangeText={form.changeFocus}
      />
      <BenefitList benefits={listBenefits(today)} />
      <ConfirmSheet
        isVisible={form.isReplacePromptVisible}
        title="Start over?"
        message="Your current program ends here. You keep your streak, your journal and your sessions."
        confirmLabel="Start over"
        isDestructive
        onConfirm={() => start.run({isConfirmed: false})}
        onClose={form.closeReplacePrompt}
      />
      <SafetyModal
        result={safetyResult}
        onEdit={start.clearError}
        onContinue={() => start.run({isConfirmed: true})}
      />
    </Screen>
  );
}
