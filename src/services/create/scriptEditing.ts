import type {ScriptLine} from '@sotto/domain/scripts';

export interface LineEdit {
  lineIndex: number;
  text: string;
}

export interface EditorState {
  script: ScriptLine[];
  /** The open line. Its text enters `script` when the edit finishes, so a keystroke leaves `script` untouched. */
  lineEdit: LineEdit | null;
  /** The deletion that can still be undone. */
  deletion: {lineIndex: number; scriptLine: ScriptLine} | null;
}

function insertLine(
  script: ScriptLine[],
  lineIndex: number,
  scriptLine: ScriptLine,
): ScriptLine[] {
  return [
    ...script.slice(0, lineIndex),
    scriptLine,
    ...script.slice(lineIndex),
  ];
}

function rewriteLine(scriptLine: ScriptLine, text: string): ScriptLine {
  const line = text.replace(/\s+/g, ' ').trim();
  const {userPhrases = []} = scriptLine;
  const isUserLine =
    scriptLine.line === '' || userPhrases.includes(scriptLine.line);
  return {
    ...scriptLine,
    line,
    userPhrases: isUserLine
      ? [line]
      : userPhrases.filter(phrase => line.includes(phrase)),
  };
}

export function deleteOpenLine(state: EditorState): EditorState {
  if (state.lineEdit === null) {
    return state;
  }
  const {lineIndex, text} = state.lineEdit;
  const originalLine = state.script[lineIndex];
  const scriptLine = text.trim()
    ? rewriteLine(originalLine, text)
    : originalLine;
  return {
    script: state.script.filter((_, index) => index !== lineIndex),
    lineEdit: null,
    deletion: scriptLine.line === '' ? null : {lineIndex, scriptLine},
  };
}

/** A line that was left blank is deleted. */
export function closeLine(state: EditorState): EditorState {
  if (state.lineEdit === null) {
    return state;
  }
  const {lineIndex, text} = state.lineEdit;
  if (text.trim() === '') {
    return deleteOpenLine(state);
  }
  if (text === state.script[lineIndex].line) {
    return {...state, lineEdit: null};
  }
  const script = state.script.map((scriptLine, index) =>
    index === lineIndex ? rewriteLine(scriptLine, text) : scriptLine,
  );
  return {...state, script, lineEdit: null};
}

export function openLine(state: EditorState, lineIndex: number): EditorState {
  if (state.lineEdit?.lineIndex === lineIndex) {
    return state;
  }
  const scriptLine = state.script[lineIndex];
  const {script} = closeLine(state);
  return {
    script,
    // Closing a blank line shifts the lines after it.
    lineEdit: {lineIndex: script.indexOf(scriptLine), text: scriptLine.line},
    deletion: null,
  };
}

/** Opens a blank line after the open line, or at the end when none is open. */
export function addLine(state: EditorState): EditorState {
  if (state.lineEdit?.text.trim() === '') {
    return state;
  }
  const {script} = closeLine(state);
  const previousIndex = state.lineEdit?.lineIndex ?? script.length - 1;
  const lineIndex = previousIndex + 1;
  const stage = script[previousIndex]?.stage;
  return {
    script: insertLine(script, lineIndex, {line: '', stage}),
    lineEdit: {lineIndex, text: ''},
    deletion: null,
  };
}

export function undoDeletion(state: EditorState): EditorState {
  if (state.deletion === null) {
    return state;
  }
  const {lineIndex, scriptLine} = state.deletion;
  return {
    ...state,
    script: insertLine(state.script, lineIndex, scriptLine),
    deletion: null,
  };
}
