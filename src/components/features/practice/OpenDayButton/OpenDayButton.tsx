import {getLesson} from '@sotto/content/program';
import type {TaskType} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {IconButton, type IconName} from '../../../ui';

const TASK_ICONS: Record<TaskType, IconName> = {
  listen: 'play',
  reflect: 'pencil',
  affirm: 'play',
};

interface OpenDayButtonProps {
  dayNumber: number;
  isCompleted: boolean;
  size: 'regular' | 'large';
  onPress: () => void;
}

export function OpenDayButton({
  dayNumber,
  isCompleted,
  size,
  onPress,
}: OpenDayButtonProps): ReactElement {
  return (
    <IconButton
      icon={isCompleted ? 'check' : TASK_ICONS[getLesson(dayNumber).taskType]}
      variant={isCompleted ? 'tonal' : 'primary'}
      color={isCompleted ? 'accent' : undefined}
      size={size}
      accessibilityLabel="Open today’s practice"
      onPress={onPress}
    />
  );
}
