import {
  type ClockSample,
  estimateClockOffsetMs,
  getServerTimeContract,
} from '@sotto/domain/live';

import type {DeviceServices} from '../../device/DeviceServices';
import {callFunction} from '../server/callFunction';

/** The first request can include a cold start or a token refresh. */
const SAMPLE_COUNT = 3;

const pendingMeasurements = new WeakMap<DeviceServices, Promise<number>>();

async function sampleClockOffset(services: DeviceServices): Promise<number> {
  const {clock} = services;
  const samples: ClockSample[] = [];
  while (samples.length < SAMPLE_COUNT) {
    const deviceSendMs = clock.getNow();
    const serverTimes = await callFunction(services, getServerTimeContract, {});
    samples.push({
      deviceSendMs,
      ...serverTimes,
      deviceReceiveMs: clock.getNow(),
    });
  }
  return estimateClockOffsetMs(samples);
}

/** Server time minus device time, in milliseconds. Concurrent callers share one measurement. */
export function measureClockOffset(services: DeviceServices): Promise<number> {
  const measurement =
    pendingMeasurements.get(services) ??
    sampleClockOffset(services).finally(() =>
      pendingMeasurements.delete(services),
    );
  pendingMeasurements.set(services, measurement);
  return measurement;
}
