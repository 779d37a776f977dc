import {getPhase} from '@sotto/content/program';
import {DAYS_PER_PHASE, getDayDate, getDayStatus} from '@sotto/domain/practice';
import {countDaysBetween} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {Row, Stack} from '../../../components/layout';
import {AppText, Badge, IconCircle, Notice} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';
import {formatDate} from '../../../services/format/formatDate';
import {describeTask} from '../../../services/practice/describeProgram';
import {sizes} from '../../../theme';
import type {DayProps} from './DayProps';

/** Says where the day stands: ahead, missed, completed, or the first of a phase. */
export function DayNotice({
  enrollment,
  dayNumber,
}: DayProps): ReactElement | null {
  const today = useToday();
  const date = getDayDate(enrollment.startDate, dayNumber);
  const remainingDayCount = countDaysBetween(today, date);
  const phase = getPhase(dayNumber);
  switch (getDayStatus(enrollment, dayNumber, today)) {
    case 'future':
      return (
        <Stack flex={1} gap="sm" align="center" justify="center">
          <IconCircle icon="hourglass" size={sizes.control} />
          <AppText variant="heading" align="center">
            {remainingDayCount === 1
              ? 'Opens tomorrow'
              : `Opens in ${remainingDayCount} days`}
          </AppText>
          <AppText color="textSecondary" align="center">
            {formatDate(date)} · {describeTask(dayNumber)}
          </AppText>
        </Stack>
      );
    case 'missed':
      return (
        <Notice
          icon="history"
          title="This day is still open"
          message="Catching up counts as practice for today. It doesn’t restore an earlier streak."
        />
      );
    case 'completed':
      return (
        <Row>
          <Badge icon="circle-check" label="Completed" />
        </Row>
      );
    case 'today':
      return dayNumber % DAYS_PER_PHASE === 1 ? (
        <Notice
          icon="sunrise"
          title={`${phase.name} begins`}
          message={phase.summary}
        />
      ) : null;
  }
}
