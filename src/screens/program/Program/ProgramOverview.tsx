import {PHASES} from '@sotto/content/program';
import {type Enrollment, isProgramFinished} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {ReminderPrompt} from '../../../components/features/reminders/ReminderPrompt';
import {Button} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {CurrentDay} from './CurrentDay';
import {PhaseCard} from './PhaseCard';
import {ProgramSummary} from './ProgramSummary';

export function ProgramOverview({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const navigation = useAppNavigation();
  const isFinished = isProgramFinished(enrollment, useToday());
  const openProgramStart = (): void =>
    navigation.navigate(ROUTES.PROGRAM_START);
  const phaseCards = PHASES.map(({name}, index) => (
    <PhaseCard key={name} enrollment={enrollment} phaseNumber={index + 1} />
  ));
  if (isFinished) {
    return (
      <>
        <ProgramSummary enrollment={enrollment} />
        <Button label="Begin with a new focus" onPress={openProgramStart} />
        {phaseCards}
      </>
    );
  }
  return (
    <>
      <CurrentDay enrollment={enrollment} />
      <ReminderPrompt />
      {phaseCards}
      <Button
        label="Start over with a new focus"
        variant="quiet"
        isSmall
        onPress={openProgramStart}
      />
    </>
  );
}
