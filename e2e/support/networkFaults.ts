import {expect, type Page, type Route} from '@playwright/test';

import {setDevSetting} from './devPanel';
import {findButton, findText, pressButton} from './locators';

type StartRequest = () => Promise<unknown>;

export const UNREACHABLE_TEXT = 'We couldn’t reach Sotto';

/** Both presses precede the next render, so a disabled or loading state cannot stop the second. */
export async function pressButtonTwice(page: Page, name: string | RegExp) {
  const button = findButton(page, name);
  await button.click({trial: true});
  await button.evaluate(element => {
    if ('click' in element) {
      element.click();
      element.click();
    }
  });
}

export async function runOffline(page: Page, operate: () => Promise<unknown>) {
  await setDevSetting(page, 'Network', 'offline');
  await operate();
  await setDevSetting(page, 'Network', 'online');
}

/** Suspends the first request to `url` whose body contains `bodyText`. */
export async function interceptRequest(
  page: Page,
  url: RegExp,
  startRequest: StartRequest,
  bodyText = '',
) {
  const routes: Route[] = [];
  // Removing a page's last route handler would resume the request, so this one stays.
  await page.route(url, (route, request) =>
    routes.length === 0 && (request.postData() ?? '').includes(bodyText)
      ? routes.push(route)
      : route.fallback(),
  );
  await startRequest();
  await expect.poll(() => routes, {intervals: [20]}).toHaveLength(1);
  return routes[0];
}

/** The server never receives the request. */
export async function dropRequest(
  page: Page,
  url: RegExp,
  startRequest: StartRequest,
) {
  const route = await interceptRequest(page, url, startRequest);
  await route.abort('connectionreset');
}

/** The server receives the request twice while the device is offline, and neither response arrives. */
export async function dropResponse(
  page: Page,
  url: RegExp,
  startRequest: StartRequest,
) {
  const route = await interceptRequest(page, url, startRequest);
  await runOffline(page, async () => {
    await route.fetch();
    await route.fetch();
    await route.abort('connectionreset');
  });
}

interface Submission {
  buttonName: string | RegExp;
  retryButtonName?: string | RegExp;
  errorText?: string;
}

/** Loses the request of a double tap, expects the error, and then loses the response of the retry. */
export async function submitWithFaults(
  page: Page,
  url: RegExp,
  {
    buttonName,
    retryButtonName = buttonName,
    errorText = UNREACHABLE_TEXT,
  }: Submission,
) {
  let requestCount = 0;
  page.on('request', request => {
    requestCount += Number(url.test(request.url()));
  });
  await dropRequest(page, url, () => pressButtonTwice(page, buttonName));
  await expect(findText(page, errorText)).toBeVisible();
  expect(requestCount).toBe(1);
  await dropResponse(page, url, () => pressButton(page, retryButtonName));
}
