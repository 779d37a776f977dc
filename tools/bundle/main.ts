import {statSync} from 'node:fs';
import path from 'node:path';

import {Argument, program} from 'commander';

import {PROJECT_ROOT} from '../projectRoot';
import {bundleApp} from './bundleApp';
import {bundleFunctions} from './bundleFunctions';

const TARGETS = ['functions', 'ios', 'android'] as const;
type Target = (typeof TARGETS)[number];

async function bundleTargets(targets: Target[]): Promise<void> {
  for (const target of targets) {
    const outputPath =
      target === 'functions'
        ? await bundleFunctions()
        : await bundleApp(target);
    const sizeMb = statSync(outputPath).size / 1e6;
    console.log(
      `${path.relative(PROJECT_ROOT, outputPath)}: ${sizeMb.toFixed(1)} MB`,
    );
  }
}

program
  .description('Builds the release bundles.')
  .addArgument(new Argument('[targets...]').choices(TARGETS).default(TARGETS))
  .action(bundleTargets)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
