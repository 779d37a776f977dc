import {calculateMinimumDurationSec} from '@sotto/domain/pacing';
import type {ScriptLine} from '@sotto/domain/scripts';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  findSpeedUps,
  planCycleDurationSec,
  planStartTimesSec,
} from './timeline';

const SPEECH_SEC = 3;
const line = 'Rest.';

function planIntervalsSec(script: ScriptLine[], durationSec: number) {
  const startsSec = planStartTimesSec(
    script,
    script.map(() => SPEECH_SEC),
    durationSec,
  );
  return startsSec
    .slice(1)
    .map((startSec, index) => startSec - startsSec[index]);
}

test('the pause between stages is longer than the pause within a stage', () => {
  const script = ['Arrive', 'Arrive', 'Breath'].map(stage => ({line, stage}));

  const [withinStageSec, betweenStagesSec] = planIntervalsSec(script, 25);

  expect(betweenStagesSec).toBeGreaterThan(withinStageSec);
});

test('an announced silence has its announced length', () => {
  const [intervalSec] = planIntervalsSec([{line, silenceSec: 30}, {line}], 40);

  expect(intervalSec - SPEECH_SEC).toBeCloseTo(30);
});

test.each([
  [14.5, 5],
  [600, 7],
])('in %d s, a tapping point gets %d s', (durationSec, expectedSec) => {
  const [intervalSec] = planIntervalsSec(
    [{line, tapPoint: 'chin'}, {line, tapPoint: 'collarbone'}, {line}],
    durationSec,
  );

  expect(intervalSec).toBeCloseTo(expectedSec);
});

test('a script that fits is not sped up', () => {
  expect(findSpeedUps([{line}], [20], [10], 30)).toEqual([1]);
});

test('a script that overruns is sped up no more than it needs', () => {
  expect(findSpeedUps([{line}], [57], [10], 30)).toEqual([
    expect.closeTo(2, 1),
  ]);
});

test('a line within its estimate keeps its rate when another line overruns', () => {
  expect(findSpeedUps([{line}, {line}], [5, 57], [5, 10], 30)[0]).toBe(1);
});

test('whole subliminal cycles fill the session', () => {
  const cycleCount =
    600 / planCycleDurationSec([{line}, {line}], [3.3, 4.1], 600);

  expect(cycleCount).toBeCloseTo(Math.round(cycleCount));
});

test('every line ends a second before the next line or the end of the session', () => {
  const speechDurations = fc.array(fc.integer({min: 1, max: 40}), {
    minLength: 1,
    maxLength: 50,
  });

  fc.assert(
    fc.property(
      speechDurations,
      fc.nat(1800),
      (speechDurationsSec, spareSec) => {
        const script = speechDurationsSec.map(() => ({line}));
        const durationSec =
          calculateMinimumDurationSec(script, speechDurationsSec) + spareSec;
        const startsSec = [
          ...planStartTimesSec(script, speechDurationsSec, durationSec),
          durationSec,
        ];
        return speechDurationsSec.every(
          (speechSec, index) =>
            startsSec[index + 1] - startsSec[index] - speechSec > 0.999,
        );
      },
    ),
    {seed: 1},
  );
});
