import path from 'node:path';

import {PROJECT_ROOT} from '../projectRoot';

const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);

/** Each of `sourcePaths` is absolute, or relative to the project root. */
export function assertNoDevSources(
  bundleName: string,
  sourcePaths: string[],
): void {
  const devPaths = sourcePaths.filter(sourcePath =>
    path.resolve(PROJECT_ROOT, sourcePath).startsWith(DEV_DIRECTORY),
  );
  if (devPaths.length > 0) {
    throw new Error(
      `The ${bundleName} release bundle contains files from dev/: ${devPaths.join(', ')}`,
    );
  }
}
