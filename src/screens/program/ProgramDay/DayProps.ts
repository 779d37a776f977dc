import type {Enrollment} from '@sotto/domain/practice';

export interface DayProps {
  enrollment: Enrollment;
  dayNumber: number;
}
