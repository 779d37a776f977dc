import type {EpochMs} from '@sotto/domain/schemas';

import type {Ports} from '../../environment';
import {updateServerSettings} from '../../functions/serverSettings';
import {runSchedules} from './runSchedules';

/** Moves the clock of the app and the functions, then runs every schedule. Null restores real time. */
export async function setClock(
  {nowMs}: {nowMs: EpochMs | null},
  ports: Ports,
): Promise<void> {
  await updateServerSettings({
    clockOffsetMs: nowMs === null ? 0 : nowMs - Date.now(),
  });
  await runSchedules({}, ports);
}
