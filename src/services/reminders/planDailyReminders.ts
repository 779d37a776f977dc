import {getEveningPrompt} from '@sotto/content/eveningPrompts';
import {NOTIFICATION_TEXTS} from '@sotto/content/notifications';
import {getLesson} from '@sotto/content/program';
import {hasMemberAccess} from '@sotto/domain/entitlement';
import {LIVE_SLOT_TIMES, type LiveSlot} from '@sotto/domain/live';
import type {AppNotification} from '@sotto/domain/notifications';
import {
  canWriteJournal,
  getDayNumber,
  PROGRAM_DAY_COUNT,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';
import {getEpochMs, MINUTE_MS} from '@sotto/domain/time';

import type {PlanInput} from './PlanInput';

const LIVE_LEAD_TIME_MS = 5 * MINUTE_MS;

function getPracticeTitle(dayNumber: number | null): string {
  return dayNumber !== null && dayNumber <= PROGRAM_DAY_COUNT
    ? `Day ${dayNumber}: ${getLesson(dayNumber).title}`
    : NOTIFICATION_TEXTS.practice.title;
}

function planPractice(
  {practiceTime, program}: PlanInput,
  date: LocalDate,
  timezone: string,
): AppNotification | null {
  const dayNumber = program && getDayNumber(program.startDate, date);
  const isCompleted = program?.completedDays.some(day => day === dayNumber);
  if (practiceTime === null || isCompleted) {
    return null;
  }
  return {
    id: `practice_${date}`,
    timeMs: getEpochMs(date, practiceTime, timezone),
    title: getPracticeTitle(dayNumber),
    body: NOTIFICATION_TEXTS.practice.body,
    target: {kind: 'practice'},
  };
}

function planReflection(
  {reflectionTime, reflectionDates}: PlanInput,
  date: LocalDate,
  timezone: string,
): AppNotification | null {
  if (reflectionTime === null || reflectionDates.includes(date)) {
    return null;
  }
  return {
    id: `reflection_${date}`,
    timeMs: getEpochMs(date, reflectionTime, timezone),
    title: NOTIFICATION_TEXTS.reflection.title,
    body: getEveningPrompt(date),
    target: {kind: 'reflection'},
  };
}

function planLive(
  slot: LiveSlot,
  date: LocalDate,
  timezone: string,
): AppNotification {
  return {
    ...NOTIFICATION_TEXTS.live,
    id: `live_${slot}_${date}`,
    timeMs:
      getEpochMs(date, LIVE_SLOT_TIMES[slot], timezone) - LIVE_LEAD_TIME_MS,
    target: {kind: 'live'},
  };
}

/** Each date has its own triggers, because a repeating trigger can shift by an hour at a DST change. */
export function planDailyReminders(
  input: PlanInput,
  date: LocalDate,
  timezone: string,
): AppNotification[] {
  const status = input.entitlement?.status ?? 'none';
  return [
    hasMemberAccess(status) ? planPractice(input, date, timezone) : null,
    canWriteJournal(status) ? planReflection(input, date, timezone) : null,
    ...input.liveSlots.map(slot => planLive(slot, date, timezone)),
  ].filter(notification => notification !== null);
}
