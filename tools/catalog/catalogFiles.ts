import {readdirSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {addMonths, type Month} from '@sotto/domain/catalog';
import {parse as parseYaml} from 'yaml';
import {z} from 'zod';

import type {CatalogEntry} from '../../functions/src/catalog/CatalogEntry';
import {parseScriptedEntry} from '../../functions/src/catalog/parseEntry';
import {
  type CollectionId,
  parseSource,
} from '../../functions/src/catalog/sourceSchemas';
import {PROJECT_ROOT} from '../projectRoot';
import {readRecordedEntry} from './readRecordedEntry';

export const CATALOG_DIRECTORY = path.join(PROJECT_ROOT, 'content/catalog');

interface CatalogSection {
  kind: 'library' | 'live' | 'reset';
  directoryName: string;
  collectionId: CollectionId;
}

const SECTIONS: CatalogSection[] = [
  {kind: 'reset', directoryName: 'resets', collectionId: 'resetClips'},
  {kind: 'library', directoryName: 'library', collectionId: 'libraryItems'},
  {kind: 'live', directoryName: 'live', collectionId: 'liveSessions'},
];

const FILE_PATTERN = /^\s*---\s*\n(.*?)\r?\n---(.*)$/s;

const frontMatterSchema = z.looseObject({
  /** The number of the monthly drop, from 1. */
  drop: z.number().int().positive().optional(),
  /** The path of a recording, relative to the text file. */
  audio: z.string().optional(),
});

export function listCatalogFiles(): string[] {
  return SECTIONS.flatMap(({directoryName}) => {
    const directory = path.join(CATALOG_DIRECTORY, directoryName);
    return readdirSync(directory)
      .filter(fileName => fileName.endsWith('.txt'))
      .sort()
      .map(fileName => path.join(directory, fileName));
  });
}

export function getSection(filePath: string): CatalogSection {
  const parentName = path.basename(path.dirname(path.resolve(filePath)));
  const section = SECTIONS.find(
    ({directoryName}) => directoryName === parentName,
  );
  if (section === undefined) {
    throw new Error(
      'The file must be in a directory named library, live or resets',
    );
  }
  return section;
}

/** Reads and validates one text file. Drop 1 is released in `firstDropMonth`. */
export async function readCatalogFile(
  filePath: string,
  firstDropMonth: Month,
): Promise<CatalogEntry> {
  const {collectionId} = getSection(filePath);
  const {dir: directory, name: id} = path.parse(filePath);
  const match = FILE_PATTERN.exec(await readFile(filePath, 'utf8'));
  if (match === null) {
    throw new Error('The file must start with fields between two --- lines');
  }
  const [, frontMatter, script] = match;
  const {drop, audio, ...source} = parseSource(
    frontMatterSchema,
    parseYaml(frontMatter),
  );
  if (drop !== undefined) {
    source.releaseMonth = addMonths(firstDropMonth, drop - 1);
  }
  // Files are reviewed as code is, so by default only a refusal in screening stops one.
  return audio === undefined
    ? parseScriptedEntry(collectionId, id, {
        isConfirmed: true,
        ...source,
        script,
      })
    : readRecordedEntry(
        collectionId,
        id,
        source,
        path.resolve(directory, audio),
      );
}
