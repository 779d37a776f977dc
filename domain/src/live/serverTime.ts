import {z} from 'zod';

import {type CallableContract, emptySchema, type EpochMs} from '../schemas';

export const getServerTimeContract = {
  name: 'getServerTime',
  requestSchema: emptySchema,
  responseSchema: z.object({
    serverReceiveMs: z.number(),
    serverSendMs: z.number(),
  }),
} satisfies CallableContract;

export interface ClockSample {
  deviceSendMs: EpochMs;
  serverReceiveMs: EpochMs;
  serverSendMs: EpochMs;
  deviceReceiveMs: EpochMs;
}

function calculateNetworkDelayMs(sample: ClockSample): number {
  return (
    sample.deviceReceiveMs -
    sample.deviceSendMs -
    (sample.serverSendMs - sample.serverReceiveMs)
  );
}

/**
 * Server time minus device time, by the NTP formula (RFC 5905). The error is at most half of a
 * sample's network delay, so the sample with the shortest delay is used.
 */
export function estimateClockOffsetMs(samples: ClockSample[]): number {
  const [sample] = [...samples].sort(
    (first, second) =>
      calculateNetworkDelayMs(first) - calculateNetworkDelayMs(second),
  );
  const oneWayDelayMs = calculateNetworkDelayMs(sample) / 2;
  return sample.serverSendMs + oneWayDelayMs - sample.deviceReceiveMs;
}
