import type {Page} from '@playwright/test';

export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function pressButton(page: Page, name: string | RegExp) {
  return findButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}

/** Screens lower in the stack stay in the document, hidden from assistive technology. This leaves them out. */
export function findText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true})
    .first();
}

export function findTextbox(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}
