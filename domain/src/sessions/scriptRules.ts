import {AppError} from '../errors';
import {findUnspeakableLineIndex, isScriptTooLong} from '../pacing';
import type {ScriptLine, SessionFormat} from '../scripts';

/** Returns why `script` cannot be voiced, or null. The app shows it, and the server throws it. */
export function findVoicingError(
  script: readonly ScriptLine[],
  format: SessionFormat,
  lengthMin: number,
): AppError | null {
  const lineIndex = findUnspeakableLineIndex(script);
  if (lineIndex !== null) {
    return new AppError(
      'line-unspeakable',
      `The line at lineIndex=${lineIndex} is not speakable`,
      {lineIndex},
    );
  }
  if (isScriptTooLong(script, format, lengthMin)) {
    return new AppError(
      'script-too-long',
      `The script does not fit in lengthMin=${lengthMin}`,
    );
  }
  return null;
}

export function hasSameLines(
  script: readonly ScriptLine[],
  otherScript: readonly ScriptLine[],
): boolean {
  return (
    script.length === otherScript.length &&
    script.every(({line}, index) => line === otherScript[index].line)
  );
}
