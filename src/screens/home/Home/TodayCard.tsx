import {getLesson, getPhase} from '@sotto/content/program';
import {
  type Enrollment,
  getDayNumber,
  isProgramFinished,
} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {OpenDayButton} from '../../../components/features/practice/OpenDayButton';
import {
  getDayArtwork,
  PROGRAM_ARTWORK,
  SUMMARY_ARTWORK,
} from '../../../components/features/practice/practiceArtwork';
import {CoverCard, IconButton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {describeTask} from '../../../services/practice/describeProgram';
import {selectEnrollment} from '../../../store/practice/selectEnrollment';
import {useAppSelector} from '../../../store/typedHooks';
import {PendingTodayCard} from './PendingTodayCard';

const INVITATIONS = {
  notStarted: {
    artwork: PROGRAM_ARTWORK,
    overline: 'The 90-day program',
    title: 'Day one is ready',
    subtitle: 'A few minutes a day',
  },
  finished: {
    artwork: SUMMARY_ARTWORK,
    overline: 'Program complete',
    title: 'Look back on your ninety days',
    subtitle: 'Your summary, and what comes next',
  },
};

function InvitationCard({
  kind,
}: {
  kind: keyof typeof INVITATIONS;
}): ReactElement {
  const navigation = useAppNavigation();
  const openProgram = (): void =>
    navigation.navigate(ROUTES.TABS, {screen: ROUTES.PROGRAM});
  return (
    <CoverCard
      {...INVITATIONS[kind]}
      size="large"
      onPress={openProgram}
      trailing={
        <IconButton
          icon="arrow-right"
          variant="primary"
          size="large"
          accessibilityLabel="Open the program"
          onPress={openProgram}
        />
      }
    />
  );
}

function DayCard({enrollment}: {enrollment: Enrollment}): ReactElement {
  const navigation = useAppNavigation();
  const dayNumber = getDayNumber(enrollment.startDate, useToday());
  const isCompleted = enrollment.completedDays.includes(dayNumber);
  const openDay = (): void =>
    navigation.navigate(ROUTES.PROGRAM_DAY, {dayNumber});
  return (
    <CoverCard
      size="large"
      artwork={getDayArtwork(dayNumber)}
      overline={`Day ${dayNumber} · ${getPhase(dayNumber).name}`}
      title={getLesson(dayNumber).title}
      subtitle={
        isCompleted ? 'Done for today' : `Today · ${describeTask(dayNumber)}`
      }
      onPress={openDay}
      trailing={
        <OpenDayButton
          dayNumber={dayNumber}
          isCompleted={isCompleted}
          size="large"
          onPress={openDay}
        />
      }
    />
  );
}

export function TodayCard(): ReactElement {
  const enrollment = useAppSelector(selectEnrollment);
  const today = useToday();
  if (enrollment === undefined) {
    return <PendingTodayCard />;
  }
  if (enrollment === null) {
    return <InvitationCard kind="notStarted" />;
  }
  if (isProgramFinished(enrollment, today)) {
    return <InvitationCard kind="finished" />;
  }
  return <DayCard enrollment={enrollment} />;
}
