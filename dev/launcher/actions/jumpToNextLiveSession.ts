import {LIVE_SLOT_TIMES} from '@sotto/domain/live';
import {addDays, getEpochMs, getLocalDate, SECOND_MS} from '@sotto/domain/time';

import type {Ports} from '../../environment';
import {getDevNow} from '../../functions/createDevServices';
import {setClock} from './setClock';

/** Long enough to open Live and see the waiting room. */
const COUNTDOWN_MS = 15 * SECOND_MS;

export async function jumpToNextLiveSession(
  {timezone}: {timezone: string},
  ports: Ports,
): Promise<void> {
  const nowMs = await getDevNow();
  const today = getLocalDate(nowMs, timezone);
  const targetTimesMs = [today, addDays(today, 1)]
    .flatMap(date =>
      Object.values(LIVE_SLOT_TIMES).map(
        time => getEpochMs(date, time, timezone) - COUNTDOWN_MS,
      ),
    )
    .filter(timeMs => timeMs > nowMs);
  await setClock({nowMs: Math.min(...targetTimesMs)}, ports);
}
