import {type Clock, systemClock} from '../../src/device/clock';
import type {ServerSettings} from '../ServerSettings';
import {callDevAction} from './callDevAction';

const POLL_INTERVAL_MS = 1000;

/** Follows the clock of the emulated functions. */
export async function createDevClock(launcherUrl: string): Promise<Clock> {
  let clockOffsetMs = 0;
  async function updateOffset(): Promise<void> {
    const settings = await callDevAction<ServerSettings>(
      launcherUrl,
      'getServerSettings',
    ).catch(() => null);
    clockOffsetMs = settings?.clockOffsetMs ?? clockOffsetMs;
  }
  await updateOffset();
  setInterval(updateOffset, POLL_INTERVAL_MS);
  return {...systemClock, getNow: () => Date.now() + clockOffsetMs};
}
