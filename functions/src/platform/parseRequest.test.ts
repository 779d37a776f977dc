import {MAX_LINE_COUNT} from '@sotto/domain/scripts';
import {updateDraftContract} from '@sotto/domain/sessions';
import {expect, test} from 'vitest';

import {parseRequest} from './parseRequest';

function parseScript(script: unknown[]) {
  return parseRequest(updateDraftContract, {
    sessionId: 'session',
    generationId: 'generation',
    script,
  }).script;
}

test('the script with the most values is accepted', () => {
  const line = {
    line: 'Rest.',
    tapPoint: 'chin',
    stage: 'Round 1',
    silenceSec: 5,
    userPhrases: Array(8).fill('Rest'),
  };

  expect(parseScript(Array(MAX_LINE_COUNT).fill(line))).toHaveLength(
    MAX_LINE_COUNT,
  );
});

test('a list of a million items is refused before its items are parsed', () => {
  expect(() => parseScript(Array(1_000_000).fill(0))).toThrow('valueCount=');
});
