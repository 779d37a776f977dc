import type {Capsule} from '@sotto/domain/capsules';
import type {Entitlement} from '@sotto/domain/entitlement';
import type {LiveSlot} from '@sotto/domain/live';
import type {Enrollment} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';

/** Everything about an account that decides its notifications. */
export interface PlanInput {
  isPermissionGranted: boolean;
  entitlement: Entitlement | null;
  /** Earliest `deliverOn` first. */
  capsules: Capsule[];
  /** HH:mm. Null turns the reminder off. */
  practiceTime: string | null;
  reflectionTime: string | null;
  liveSlots: LiveSlot[];
  isTrialReminderEnabled: boolean;
  program: Pick<Enrollment, 'startDate' | 'completedDays'> | null;
  /** The dates that already have an evening reflection. */
  reflectionDates: LocalDate[];
}
