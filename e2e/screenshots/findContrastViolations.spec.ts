import {expect, test} from '@playwright/test';

import {findContrastViolations} from './findContrastViolations';

const CASES = [
  {title: 'accepts #767676 on white', style: 'color: #767676', expected: []},
  {
    title: 'reports #777777 on white',
    style: 'color: #777777',
    expected: ['"Breathe" has contrast=4.48'],
  },
  {
    title: 'reports black text at 40% opacity',
    style: 'opacity: 0.4',
    expected: ['"Breathe" has contrast=2.85'],
  },
  {
    title: 'reports text that ends on the bright side of a gradient',
    style:
      'color: white; background: linear-gradient(90deg, black 60%, silver)',
    expected: [expect.stringContaining('"Breathe" has contrast=')],
  },
];

for (const {title, style, expected} of CASES) {
  test(`findContrastViolations ${title}`, async ({page}) => {
    await page.setContent(`<span style="${style}">Breathe</span>`);

    expect(await findContrastViolations(page, await page.screenshot())).toEqual(
      expected,
    );
  });
}
