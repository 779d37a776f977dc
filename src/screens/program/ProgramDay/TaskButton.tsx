import {getLesson} from '@sotto/content/program';
import type {ReactElement} from 'react';

import {Button} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import type {DayProps} from './DayProps';
import {ListenButton} from './ListenButton';

export function TaskButton({enrollment, dayNumber}: DayProps): ReactElement {
  const navigation = useAppNavigation();
  const isCompleted = enrollment.completedDays.includes(dayNumber);
  switch (getLesson(dayNumber).taskType) {
    case 'listen':
      return <ListenButton enrollment={enrollment} dayNumber={dayNumber} />;
    case 'affirm':
      return (
        <Button
          label={isCompleted ? 'Practice again' : 'Begin the practice'}
          variant={isCompleted ? 'outline' : 'primary'}
          onPress={() =>
            navigation.navigate(ROUTES.AFFIRM_PRACTICE, {dayNumber})
          }
        />
      );
    case 'reflect':
      return isCompleted ? (
        <Button
          label="Open your journal"
          variant="outline"
          onPress={() =>
            navigation.popTo(ROUTES.TABS, {
              screen: ROUTES.JOURNAL,
              params: {section: 'reflections'},
            })
          }
        />
      ) : (
        <Button
          label="Write your answer"
          onPress={() => navigation.navigate(ROUTES.REFLECTION, {dayNumber})}
        />
      );
  }
}
