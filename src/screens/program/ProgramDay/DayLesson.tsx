import {getLesson, getWeek} from '@sotto/content/program';
import {getWeekNumber} from '@sotto/domain/practice';
import {MODALITY_LABELS} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {Stack} from '../../../components/layout';
import {AppText, Card} from '../../../components/ui';
import {describeTask} from '../../../services/practice/describeProgram';
import type {DayProps} from './DayProps';
import {useDayReflection} from './useDayReflection';

function DayAnswer(day: DayProps): ReactElement | null {
  const reflection = useDayReflection(day);
  return reflection ? (
    <AppText selectable color="accent">
      {reflection.answer}
    </AppText>
  ) : null;
}

export function DayLesson({enrollment, dayNumber}: DayProps): ReactElement {
  const {taskType, teaching, instruction} = getLesson(dayNumber);
  const {affirmations, prompt} = enrollment.tasks[dayNumber - 1];
  const taskTitles = {
    listen: `${MODALITY_LABELS[getWeek(dayNumber).format.modality]}, written for your focus`,
    reflect: prompt,
    affirm: `${affirmations.length} lines to say aloud`,
  };
  return (
    <>
      <AppText variant="bodyLarge">{teaching}</AppText>
      <Card gap="sm">
        <AppText variant="overline" color="accent">
          {describeTask(dayNumber)}
        </AppText>
        <AppText variant="subheading">{taskTitles[taskType]}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {instruction}
        </AppText>
        {taskType === 'reflect' && (
          <DayAnswer enrollment={enrollment} dayNumber={dayNumber} />
        )}
      </Card>
      <Card gap="lg">
        <Stack gap="xs">
          <AppText variant="overline" color="textSecondary">
            A line to carry
          </AppText>
          <AppText variant="spoken">{affirmations[0]}</AppText>
        </Stack>
        <Stack gap="xs">
          <AppText variant="overline" color="textSecondary">
            To try this week
          </AppText>
          <AppText>
            {enrollment.weeklyActions[getWeekNumber(dayNumber) - 1]}
          </AppText>
        </Stack>
      </Card>
    </>
  );
}
