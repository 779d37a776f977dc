import type {Page} from '@playwright/test';

import {findText} from '../support/locators';
import {expect, test} from '../support/test';

const OBSERVATION_MS = 1000;

/** Welcome shows the breathing ring, whose oscillation also drives every other repeating motion. */
async function isWelcomeMoving(page: Page) {
  const readTransforms = () =>
    page
      .locator('[style*="scale"]')
      .evaluateAll(elements =>
        elements.map(element => element.style.transform).join(),
      );

  await page.goto('/');
  await findText(page, 'Sessions written from').waitFor();
  const initialTransforms = await readTransforms();
  await page.waitForTimeout(OBSERVATION_MS);
  return (await readTransforms()) !== initialTransforms;
}

test('the ring breathes by default', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});

  expect(await isWelcomeMoving(page)).toBe(true);
});

test('Reduce Motion stops the ring', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});

  expect(await isWelcomeMoving(page)).toBe(false);
});
