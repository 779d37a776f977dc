import {randomUUID} from 'node:crypto';

import {deleteApp, getApp} from 'firebase-admin/app';
import {afterAll, afterEach} from 'vitest';

import {initializeDevApp} from '../../functions/initializeDevApp';
import {updateServerSettings} from '../../functions/serverSettings';
import {setEmulatorEnvironment} from '../../launcher/emulatorEnvironment';
import {EMULATOR_TEST_PORTS} from '../../launcher/ports';
import {DEFAULT_SERVER_SETTINGS} from '../../ServerSettings';

setEmulatorEnvironment(EMULATOR_TEST_PORTS);

// Each test file gets its own project, and so an empty database and its own clock.
process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;
initializeDevApp(process.env.GCLOUD_PROJECT);

afterEach(() => updateServerSettings(DEFAULT_SERVER_SETTINGS));
// With --no-isolate, the next test file runs in this process and initializes its own app.
afterAll(() => deleteApp(getApp()));
