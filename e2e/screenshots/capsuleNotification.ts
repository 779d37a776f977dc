import type {Page} from '@playwright/test';

import type {PushState} from '../../dev/push/createFakePush';
import {operateDevPanel} from '../support/devPanel';

const TITLE = 'A letter has arrived';

const PUSH_STATE: PushState = {
  token: 'screenshots',
  scheduled: [],
  displayed: [
    {
      id: 'capsule',
      timeMs: 0,
      title: TITLE,
      body: '',
      target: {kind: 'capsule', capsuleId: 'deleted'},
    },
  ],
};

/** Leaves a notification for a capsule that the device has not stored. Call it before the app opens. */
export function addCapsuleNotification(page: Page) {
  return page.addInitScript(
    json => localStorage.setItem('dev:push', json),
    JSON.stringify(PUSH_STATE),
  );
}

export function tapCapsuleNotification(page: Page) {
  return operateDevPanel(page, panel => panel.getByText(TITLE).click());
}
