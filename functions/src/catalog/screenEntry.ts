import {screenLines} from '../safety/screenLines';
import type {CatalogEntry} from './CatalogEntry';

/** Throws a message for the editor when the script may not be published. */
export async function screenEntry({
  script,
  isConfirmed,
}: CatalogEntry): Promise<void> {
  const lines = script.map(({line}) => line);
  const {verdict, safetyCategory, lineIndex} = await screenLines(lines, {
    isConfirmed,
  });
  if (lineIndex === null || (verdict === 'confirm' && isConfirmed)) {
    return;
  }
  const remedy =
    verdict === 'confirm'
      ? 'Reword it, or set isConfirmed to true'
      : 'Reword it';
  throw new Error(
    `script: screening flagged "${lines[lineIndex]}" as ${safetyCategory}. ${remedy}`,
  );
}
