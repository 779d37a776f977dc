import {expect, test} from 'vitest';

import {estimateClockOffsetMs} from './serverTime';

const OFFSET_MS = -300_000;

function createSample({requestMs = 40, processingMs = 0, responseMs = 40}) {
  return {
    deviceSendMs: 0,
    serverReceiveMs: OFFSET_MS + requestMs,
    serverSendMs: OFFSET_MS + requestMs + processingMs,
    deviceReceiveMs: requestMs + processingMs + responseMs,
  };
}

test('time spent in the function does not bias the offset', () => {
  expect(estimateClockOffsetMs([createSample({processingMs: 900})])).toBe(
    OFFSET_MS,
  );
});

test('a sample delayed by a cold start is ignored', () => {
  const samples = [createSample({requestMs: 6000}), createSample({})];

  expect(estimateClockOffsetMs(samples)).toBe(OFFSET_MS);
});
