import {randomUUID} from 'node:crypto';

import {
  getRowStartsAt,
  LIVE_SLOTS,
  liveEventSchema,
  type LiveSession,
  liveSessionSchema,
  type LiveSlot,
} from '@sotto/domain/live';
import type {EpochMs, LocalDate} from '@sotto/domain/schemas';
import {addDays, countDaysBetween, getLocalDate} from '@sotto/domain/time';
import {
  type DocumentData,
  getFirestore,
  type QuerySnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {z} from 'zod';

import {addSourceHash} from '../catalog/sourceHash';

/** From the UTC date: today in the westernmost zone to the day after tomorrow in the easternmost. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3];
const ROTATION_START_DATE = '1970-01-01';

function parseValidRows<Schema extends z.ZodType>(
  rows: QuerySnapshot,
  schema: Schema,
): z.output<Schema>[] {
  return rows.docs.flatMap(row => {
    const result = schema.safeParse({...row.data(), id: row.id});
    if (!result.success) {
      const fieldNames = result.error.issues.map(issue => issue.path.join('.'));
      logger.warn(`Skipped rowPath=${row.ref.path}: invalid ${fieldNames}`);
    }
    return result.success ? [result.data] : [];
  });
}

function pickRotationSession(
  sessions: LiveSession[],
  date: LocalDate,
  slot: LiveSlot,
): LiveSession | undefined {
  const slotSessions = sessions.filter(session => session.slot === slot);
  const dayIndex = countDaysBetween(ROTATION_START_DATE, date);
  return slotSessions.at(dayIndex % slotSessions.length);
}

function createEventRow(
  {id, ...session}: LiveSession,
  startsAt: EpochMs,
): DocumentData {
  return addSourceHash({
    ...session,
    sessionId: id,
    startsAt: Timestamp.fromMillis(startsAt),
    isFromRotation: true,
    status: 'published',
  });
}

/** Adds a row from the rotation for each slot that has no playable row. It changes no existing row. */
export async function fillLiveSchedule(nowMs: EpochMs): Promise<void> {
  const firestore = getFirestore();
  const events = firestore.collection('liveEvents');
  const today = getLocalDate(nowMs, 'UTC');
  const dates = DAY_OFFSETS.map(dayOffset => addDays(today, dayOffset));
  const scheduleQuery = events
    .where('startsAt', '>=', new Date(dates[0]))
    .where('startsAt', '<', new Date(addDays(dates[0], dates.length)));
  const sessions = parseValidRows(
    await firestore
      .collection('liveSessions')
      .where('isPublished', '==', true)
      .get(),
    liveSessionSchema,
  );

  await firestore.runTransaction(async transaction => {
    const filledStartTimes = parseValidRows(
      await transaction.get(scheduleQuery),
      liveEventSchema,
    ).map(event => event.startsAt);
    for (const date of dates) {
      for (const slot of LIVE_SLOTS) {
        const startsAt = getRowStartsAt(date, slot);
        const session = pickRotationSession(sessions, date, slot);
        if (session && !filledStartTimes.includes(startsAt)) {
          // The suffix avoids the id of a row that an editor moved or left malformed.
          const id = `${date}-${slot}-${randomUUID().slice(0, 8)}`;
          transaction.create(events.doc(id), createEventRow(session, startsAt));
        }
      }
    }
  });
}
