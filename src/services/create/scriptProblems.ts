import {
  estimateMinimumDurationSec,
  isSpeakableText,
} from '@sotto/domain/pacing';
import {countCharacters, getValidationMessage} from '@sotto/domain/schemas';
import {
  LINE_LIMITS,
  type ScriptLine,
  scriptSchema,
} from '@sotto/domain/scripts';
import {findVoicingError, type Session} from '@sotto/domain/sessions';

import {getErrorMessage} from '../errors/getErrorMessage';

export interface ScriptProblem {
  message: string;
  lineIndex?: number;
}

function isOverLimit(text: string): boolean {
  return countCharacters(text.trim()) > LINE_LIMITS.max;
}

/** The message shown beside one line. A blank line has none, because closing it deletes it. */
export function getLineError(text: string): string | null {
  if (isOverLimit(text)) {
    return `Keep this line to ${LINE_LIMITS.max} characters.`;
  }
  return text.trim() === '' || isSpeakableText(text)
    ? null
    : 'Our voices can only say English words.';
}

/** The first reason why the server would not voice `script`. */
export function findScriptProblem(
  script: ScriptLine[],
  session: Pick<Session, 'modality' | 'style' | 'ending' | 'lengthMin'>,
): ScriptProblem | null {
  const lineIndex = script.findIndex(({line}) => isOverLimit(line));
  if (lineIndex !== -1) {
    return {
      message: `Line ${lineIndex + 1} is over ${LINE_LIMITS.max} characters. Shorten it, or split it in two.`,
      lineIndex,
    };
  }
  const error = findVoicingError(script, session, session.lengthMin);
  if (error?.code === 'script-too-long') {
    const neededMin = Math.ceil(
      estimateMinimumDurationSec(script, session) / 60,
    );
    return {
      message: `This script needs about ${neededMin} minutes, and the session has ${session.lengthMin}. Shorten or delete some lines.`,
    };
  }
  if (error) {
    return {
      message: getErrorMessage(error),
      lineIndex: error.details.lineIndex,
    };
  }
  const message = getValidationMessage(scriptSchema, script);
  return message === null ? null : {message};
}
