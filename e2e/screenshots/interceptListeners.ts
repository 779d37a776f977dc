import type {Page, Route} from '@playwright/test';

/** Calls `handleRoute` for each Firestore listen request whose body matches `targets`. */
function interceptListeners(
  page: Page,
  targets: RegExp,
  handleRoute: (route: Route, body: string) => unknown,
) {
  return page.route(/Firestore\/Listen\/channel/, route => {
    const body = route.request().postData() ?? '';
    return body.match(targets) ? handleRoute(route, body) : route.continue();
  });
}

/** Listeners share one channel, so every later listener stalls too. */
export function stallListeners(page: Page, targets: RegExp) {
  return interceptListeners(page, targets, () => {});
}

/** Renames the targets to a reserved id, which Firestore rejects. */
export function failListeners(page: Page, targets: RegExp) {
  return interceptListeners(page, targets, (route, body) =>
    route.continue({postData: body.replace(targets, '__$&__')}),
  );
}
