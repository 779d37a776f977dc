import type {Page} from '@playwright/test';
import {getRowStartsAt, type LiveSlot} from '@sotto/domain/live';
import {getLocalDate, SECOND_MS} from '@sotto/domain/time';

import {callDevAction} from '../../dev/fakes/callDevAction';
import {updateServerSettings} from '../../dev/functions/serverSettings';
import {STARTER_FILES} from '../../dev/seed/catalog/starterFiles';
import {LAUNCHER_URL} from './launcher';
import {pressButton} from './locators';

/** Publishes files of content/catalog, by default one for each screen. The launcher renders them. */
export function addCatalogFiles(filePaths = STARTER_FILES) {
  return callDevAction(LAUNCHER_URL, 'addCatalogFiles', {filePaths});
}

/** Opens Live from its card on Home. */
export function openLive(page: Page) {
  return pressButton(page, /Live (now|at|sessions)/);
}

/** Sets the clock to `offsetSec` after the start of today's session in UTC. It runs no schedule. */
export function setLiveOffset(slot: LiveSlot, offsetSec: number) {
  const startMs = getRowStartsAt(getLocalDate(Date.now(), 'UTC'), slot);
  return updateServerSettings({
    clockOffsetMs: startMs + offsetSec * SECOND_MS - Date.now(),
  });
}
