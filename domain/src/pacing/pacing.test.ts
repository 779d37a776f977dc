import {describe, expect, test} from 'vitest';

import type {ScriptLine, SessionFormat} from '../scripts';
import {
  estimateMinimumDurationSec,
  estimateSpokenDurationSec,
  findUnspeakableLineIndex,
  getLineTempos,
  isScriptTooLong,
} from './index';

const MEDITATION: SessionFormat = {
  modality: 'meditation',
  style: 'calm',
  ending: null,
};
const HYPNOSIS: SessionFormat = {
  modality: 'hypnosis',
  style: null,
  ending: 'wake',
};
const TEN_WORD_LINE =
  'Let your shoulders soften, and feel the ground below you.';

function createScript(lineCount: number, stage?: string): ScriptLine[] {
  return Array(lineCount).fill({line: TEN_WORD_LINE, stage});
}

describe('findUnspeakableLineIndex', () => {
  test.each([
    'I am calm 😌',
    'José and Łukasz',
    '10',
    'It’s “fine”… really',
    'ＣＡＬＭ',
  ])('accepts "%s"', line => {
    expect(findUnspeakableLineIndex([{line}])).toBeNull();
  });

  test.each(['😌✨', '…?!', 'Я спокоен', 'I am 平静', 'Count to ٣'])(
    'finds "%s"',
    line => {
      expect(findUnspeakableLineIndex([{line: 'Rest.'}, {line}])).toBe(1);
    },
  );
});

describe('duration estimates', () => {
  test('80 words a minute fit', () => {
    expect(isScriptTooLong(createScript(80), MEDITATION, 10)).toBe(false);
  });

  test('130 words a minute are too long', () => {
    expect(isScriptTooLong(createScript(130), MEDITATION, 10)).toBe(true);
  });

  test('an announced silence counts in full', () => {
    expect(
      estimateMinimumDurationSec([{line: 'Rest.', silenceSec: 60}], MEDITATION),
    ).toBeGreaterThan(60);
  });

  test('digits take longer than as many letters', () => {
    expect(
      estimateSpokenDurationSec([{line: '777777'}], MEDITATION),
    ).toBeGreaterThan(
      3 * estimateSpokenDurationSec([{line: 'settle'}], MEDITATION),
    );
  });
});

describe('getLineTempos', () => {
  const script = [
    ...createScript(18, 'Induction'),
    ...createScript(4, 'Return'),
  ];

  test('hypnosis slows through the induction', () => {
    const tempos = getLineTempos(script, HYPNOSIS);

    expect(tempos[10]).toBeLessThan(tempos[0]);
  });

  test('hypnosis turns brisk at its last stage', () => {
    expect(getLineTempos(script, HYPNOSIS).findIndex(tempo => tempo > 1)).toBe(
      18,
    );
  });

  test('a sleep ending is slowest on its last line', () => {
    const tempos = getLineTempos(script, {...HYPNOSIS, ending: 'sleep'});

    expect(tempos.indexOf(Math.min(...tempos))).toBe(script.length - 1);
  });
});
