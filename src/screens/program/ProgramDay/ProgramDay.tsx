import {getLesson, getPhase, getWeek} from '@sotto/content/program';
import {getDayStatus, getWeekNumber} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {getDayArtwork} from '../../../components/features/practice/practiceArtwork';
import {ProgramGate} from '../../../components/features/practice/ProgramGate';
import {Screen, ScreenHeader} from '../../../components/layout';
import {CoverCard} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';
import type {ScreenProps} from '../../../navigation/routes';
import {DayLesson} from './DayLesson';
import {DayNotice} from './DayNotice';
import {TaskButton} from './TaskButton';

export function ProgramDay({
  navigation,
  route,
}: ScreenProps<'ProgramDay'>): ReactElement {
  const {dayNumber} = route.params;
  const today = useToday();
  const header = (
    <ScreenHeader title={`Day ${dayNumber}`} onBack={navigation.goBack} />
  );
  return (
    <ProgramGate header={header}>
      {enrollment => {
        const day = {enrollment, dayNumber};
        const isOpen = getDayStatus(enrollment, dayNumber, today) !== 'future';
        return (
          <Screen
            header={header}
            footer={isOpen ? <TaskButton {...day} /> : null}>
            <CoverCard
              artwork={getDayArtwork(dayNumber)}
              size="large"
              overline={`${getPhase(dayNumber).name} · Week ${getWeekNumber(dayNumber)}`}
              title={getLesson(dayNumber).title}
              subtitle={getWeek(dayNumber).title}
            />
            <DayNotice {...day} />
            {isOpen && <DayLesson {...day} />}
          </Screen>
        );
      }}
    </ProgramGate>
  );
}
