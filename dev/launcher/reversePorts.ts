import {execFileSync} from 'node:child_process';

import {LAUNCHER_PORTS} from '../phone/launcherAddress';
import {findProgram} from './findProgram';
import {DEV_PORTS} from './ports';

const adbPath = findProgram('The Android SDK platform-tools', ['adb']);

for (const name of ['preview', 'auth', 'firestore', 'functions'] as const) {
  execFileSync(adbPath, [
    'reverse',
    `tcp:${LAUNCHER_PORTS[name]}`,
    `tcp:${DEV_PORTS[name]}`,
  ]);
}
