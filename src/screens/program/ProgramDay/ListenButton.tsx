import type {ReactElement} from 'react';

import {MiniPlayer} from '../../../components/features/player/MiniPlayer';
import {AppText, Button, ErrorNotice} from '../../../components/ui';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {DayProps} from './DayProps';
import {useWeekSession, type WeekSession} from './useWeekSession';

const STEPS: Record<WeekSession['status'], {label: string; hint: string}> = {
  missing: {
    label: 'Prepare this week’s session',
    hint: 'You’ll read it first. It costs no credits.',
  },
  draft: {
    label: 'Review the script',
    hint: 'Approve it to have it voiced. It costs no credits.',
  },
  rendering: {
    label: 'See progress',
    hint: 'This week’s session is being voiced.',
  },
  failed: {
    label: 'Open the session',
    hint: 'Voicing didn’t finish. You can try again.',
  },
  ready: {
    label: 'Play the session',
    hint: 'Hear it to the end to complete the day.',
  },
};

export function ListenButton(day: DayProps): ReactElement {
  const {status, open} = useWeekSession(day);
  const isBlocked = !useIsOnline() && status !== 'ready';
  const isCompleted = day.enrollment.completedDays.includes(day.dayNumber);
  const {label, hint} = STEPS[status];
  return (
    <>
      <MiniPlayer />
      <ErrorNotice message={open.errorMessage} />
      {(isBlocked || !isCompleted) && (
        <AppText variant="caption" color="textSecondary" align="center">
          {isBlocked ? 'Preparing a session needs a connection.' : hint}
        </AppText>
      )}
      <Button
        label={label}
        icon={status === 'ready' ? 'play' : undefined}
        variant={isCompleted ? 'outline' : 'primary'}
        isLoading={open.isPending}
        isDisabled={isBlocked}
        onPress={() => open.run()}
      />
    </>
  );
}
