import {getLesson} from '@sotto/content/program';
import type {Enrollment} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {getDayArtwork} from '../../../components/features/practice/practiceArtwork';
import {PracticeComplete} from '../../../components/features/practice/PracticeComplete';
import {ProgramGate} from '../../../components/features/practice/ProgramGate';
import {ScreenHeader} from '../../../components/layout';
import type {ScreenProps} from '../../../navigation/routes';
import {PacedLines} from './PacedLines';
import {useAffirmPractice} from './useAffirmPractice';

interface PracticeProps {
  enrollment: Enrollment;
  dayNumber: number;
  header: ReactElement;
}

function Practice({
  enrollment,
  dayNumber,
  header,
}: PracticeProps): ReactElement {
  const {isFinished, finish} = useAffirmPractice(enrollment, dayNumber);
  if (isFinished) {
    return <PracticeComplete dayNumber={dayNumber} />;
  }
  return (
    <PacedLines
      artwork={getDayArtwork(dayNumber)}
      header={header}
      lines={enrollment.tasks[dayNumber - 1].affirmations}
      instruction={getLesson(dayNumber).instruction}
      errorMessage={finish.errorMessage}
      onFinish={finish.run}
    />
  );
}

export function AffirmPractice({
  navigation,
  route,
}: ScreenProps<'AffirmPractice'>): ReactElement {
  const {dayNumber} = route.params;
  const header = (
    <ScreenHeader
      title={`Day ${dayNumber}`}
      backVariant="close"
      onBack={navigation.goBack}
    />
  );
  return (
    <ProgramGate header={header}>
      {enrollment => (
        <Practice
          enrollment={enrollment}
          dayNumber={dayNumber}
          header={header}
        />
      )}
    </ProgramGate>
  );
}
