import {expect, test} from '@playwright/test';

import {findControlViolations} from './findControlViolations';

function createControl(attributes: string, height = 44) {
  return `<div tabindex="0" ${attributes} style="width: 44px; height: ${height}px"></div>`;
}

const CASES = [
  {
    title: 'accepts a named button of 44 points',
    markup: createControl('role="button" aria-label="Play"'),
    expected: [],
  },
  {
    title: 'reports a button of 43 points',
    markup: createControl('role="button" aria-label="Play"', 43),
    expected: ['"Play" has width=44 and height=43'],
  },
  {
    title: 'reports a button with no name',
    markup: createControl('role="button"'),
    expected: [expect.stringContaining('No accessible name')],
  },
  {
    title: 'reports a control with no role',
    markup: createControl('aria-label="Play"'),
    expected: [expect.stringContaining('No role')],
  },
];

for (const {title, markup, expected} of CASES) {
  test(`findControlViolations ${title}`, async ({page}) => {
    await page.setContent(markup);

    expect(await findControlViolations(page)).toEqual(expected);
  });
}
