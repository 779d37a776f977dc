import {expect, type Locator, type Page} from '@playwright/test';

export async function operateDevPanel(
  page: Page,
  operate: (panel: Locator) => Promise<unknown>,
) {
  // An open sheet covers the toggle, so it gets the event directly.
  const toggle = page.getByLabel('Dev panel');
  await toggle.dispatchEvent('click');
  await operate(page.locator('#dev-panel'));
  await toggle.dispatchEvent('click');
}

export function setDevSetting(page: Page, label: string, value: string) {
  return operateDevPanel(page, panel =>
    panel.getByRole('combobox', {name: label, exact: true}).selectOption(value),
  );
}

export function pressDevButton(page: Page, label: string) {
  return operateDevPanel(page, async panel => {
    await panel.getByRole('button', {name: label, exact: true}).click();
    await expect(panel.locator('button:disabled')).toHaveCount(0);
  });
}
