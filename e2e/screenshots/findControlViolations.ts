import type {Page} from '@playwright/test';

import {sizes} from '../../src/theme/metrics';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
];

// Every Pressable has a tabindex, so one without a role is matched too.
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
  'input',
  'textarea',
  '[tabindex="0"]:not([role])',
].join();

function readControls(page: Page) {
  return page
    .locator(
      `:is(${CONTROL_SELECTOR}):not([aria-hidden="true"] *, #dev-drawer *)`,
    )
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.getAttribute('aria-label')?.trim(),
        hasRole: element.matches('[role], input, textarea'),
        width: element.offsetWidth,
        height: element.offsetHeight,
        markup: element.outerHTML.slice(0, 120),
      })),
    );
}

/** Describes each visible control that has no name, has no role or is smaller than a touch target. */
export async function findControlViolations(page: Page) {
  const controls = await readControls(page);
  return controls
    .flatMap(({name, hasRole, width, height, markup}) => [
      !name && `No accessible name: ${markup}`,
      !hasRole && `No role: ${markup}`,
      Math.min(width, height) < sizes.touchTarget &&
        `"${name}" has width=${width} and height=${height}`,
    ])
    .filter(Boolean);
}
