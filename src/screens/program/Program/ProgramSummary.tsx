import {getLesson} from '@sotto/content/program';
import {
  type Enrollment,
  getDayDate,
  PROGRAM_DAY_COUNT,
  type TaskType,
} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {SUMMARY_ARTWORK} from '../../../components/features/practice/practiceArtwork';
import {Statistic} from '../../../components/features/practice/Statistic';
import {Row} from '../../../components/layout';
import {AppText, Card, CoverCard} from '../../../components/ui';
import {formatCount} from '../../../services/format/formatCount';
import {formatDate} from '../../../services/format/formatDate';

export function ProgramSummary({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const {completedDays, focus, startDate} = enrollment;
  const countTasks = (taskType: TaskType): number =>
    completedDays.filter(day => getLesson(day).taskType === taskType).length;
  return (
    <>
      <CoverCard
        size="large"
        artwork={SUMMARY_ARTWORK}
        overline="Program complete"
        title={
          completedDays.length === 0
            ? 'Every day is still open to you'
            : `You showed up for ${formatCount(completedDays.length, 'day')}`
        }
        subtitle={`${formatDate(startDate)} to ${formatDate(getDayDate(startDate, PROGRAM_DAY_COUNT))}`}
      />
      <Card>
        <AppText variant="bodyLarge" color="accent" align="center">
          {focus}
        </AppText>
        <Row align="flex-start">
          <Statistic value={countTasks('listen')} label="Listened" />
          <Statistic value={countTasks('reflect')} label="Reflected" />
          <Statistic value={countTasks('affirm')} label="Affirmed" />
        </Row>
      </Card>
    </>
  );
}
