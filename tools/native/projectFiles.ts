import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from '../projectRoot';

const GENERATED_DIRECTORIES = [
  '.cxx',
  '.gradle',
  '.idea',
  'build',
  'node_modules',
  'Pods',
  'xcuserdata',
];

export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** Skips build output. `directory` and the results are relative to the project root. */
export function listProjectFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {withFileTypes: true})
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listProjectFiles(entryPath) : entryPath;
    });
}

export function listNativeFiles(pattern: RegExp): string[] {
  return ['android', 'ios', 'modules']
    .flatMap(listProjectFiles)
    .filter(filePath => pattern.test(filePath));
}

/** The first capture group of every match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
