import path from 'node:path';

import {expect, test} from 'vitest';

import {PROJECT_ROOT} from '../projectRoot';
import {assertNoDevSources} from './assertNoDevSources';

test.each([
  ['relative', 'dev/environment.ts'],
  ['absolute', path.join(PROJECT_ROOT, 'dev/environment.ts')],
])('a dev file is rejected by its %s path', (_, sourcePath) => {
  expect(() => assertNoDevSources('ios', ['index.js', sourcePath])).toThrow(
    sourcePath,
  );
});

test.each([
  'src/device/clock.ts',
  'devices.ts',
  'node_modules/library/dev/index.js',
])('%s is accepted', sourcePath => {
  expect(() => assertNoDevSources('ios', [sourcePath])).not.toThrow();
});
