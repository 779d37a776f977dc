import {expect, test} from 'vitest';

import {parseScriptText} from './parseScriptText';

const EXPECTED_SCRIPT = [
  {line: 'Settle in.', stage: 'Arrive', silenceSec: 15},
  {line: 'Under the eye. This worry.', stage: 'Round 1', tapPoint: 'under_eye'},
];

test.each([
  [
    'the file format',
    '# Arrive\nSettle in.\n[pause 15]\n# Round 1\n[under_eye] Under the eye. This worry.',
  ],
  [
    'CRLF, blank lines and extra spaces',
    ' #Arrive\r\n\r\nSettle  in. \r\n[ Pause 15s ]\r\n## Round 1\r\n[under_eye]Under the eye. This worry.\r\n',
  ],
  [
    'literal \\n',
    '# Arrive\\nSettle in.\\n[pause 15]\\n# Round 1\\n[under_eye] Under the eye. This worry.',
  ],
  [
    'an inline pause and no spoken label',
    '# Arrive\nSettle in. [pause 15]\n# Round 1\n[Under eye] This worry.',
  ],
])('reads %s', (_description, scriptText) => {
  expect(parseScriptText(scriptText)).toEqual(EXPECTED_SCRIPT);
});

test('a paragraph above the line limit is split into sentences', () => {
  const script = parseScriptText('Let the day go by. '.repeat(30));

  expect(script).toEqual(Array(30).fill({line: 'Let the day go by.'}));
});

test.each([
  ['', 'at least one line'],
  ['[pause 10]\nRest.', 'must follow a spoken line'],
  ['Rest.\n[pause 90]', '1 to 60 seconds'],
  ['[elbow] This worry.', '[elbow] is neither'],
  ['Rest. [pause 10', 'unmatched bracket'],
  ['rest '.repeat(100), 'spoken line 1'],
  ['Rest.\n'.repeat(601), 'up to 600 lines'],
])(
  'invalid script %# is refused with its cause',
  (scriptText, expectedMessage) => {
    expect(() => parseScriptText(scriptText)).toThrow(expectedMessage);
  },
);
