import {type ScriptLine, scriptLineSchema} from '@sotto/domain/scripts';
import type {DraftScript} from '@sotto/domain/sessions';
import {useState} from 'react';
import {z} from 'zod';

import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {
  addLine,
  closeLine,
  deleteOpenLine,
  type EditorState,
  type LineEdit,
  openLine,
  undoDeletion,
} from '../../../services/create/scriptEditing';

const editedScriptSchema = z.array(
  scriptLineSchema.extend({
    line: z.string(),
    userPhrases: z.array(z.string()).optional(),
  }),
);
const lineEditSchema = z
  .object({lineIndex: z.number(), text: z.string()})
  .nullable();

export interface ScriptEdits extends EditorState {
  isLoaded: boolean;
  openLine(lineIndex: number): void;
  setLineEdit(lineEdit: LineEdit): void;
  closeLine(): void;
  addLine(): void;
  deleteOpenLine(): void;
  undoDeletion(): void;
  /** Removes the copy on the device, once the server has it or has replaced it. */
  clearEdits(): void;
}

/** The user's edits of one generation of a script. Every keystroke is stored on the device. */
export function useScriptEdits(
  sessionId: string,
  {script, generationId}: DraftScript,
): ScriptEdits {
  const name = `script:${sessionId}:${generationId}`;
  const storedScript = useStoredDraft<ScriptLine[]>(
    name,
    editedScriptSchema,
    script,
  );
  const storedLineEdit = useStoredDraft(`${name}:line`, lineEditSchema, null);
  const [deletion, setDeletion] = useState<EditorState['deletion']>(null);
  const isLoaded = storedScript.isLoaded && storedLineEdit.isLoaded;
  // The script can have been shortened on another phone since the line was opened.
  const isLineOpen =
    isLoaded &&
    storedLineEdit.draft !== null &&
    storedLineEdit.draft.lineIndex < storedScript.draft.length;
  const state: EditorState = {
    script: storedScript.draft,
    lineEdit: isLineOpen ? storedLineEdit.draft : null,
    deletion,
  };

  function setState(nextState: EditorState): void {
    if (nextState.script !== state.script) {
      storedScript.setDraft(nextState.script);
    }
    storedLineEdit.setDraft(nextState.lineEdit);
    setDeletion(nextState.deletion);
  }

  return {
    ...state,
    isLoaded,
    openLine: lineIndex => setState(openLine(state, lineIndex)),
    setLineEdit: storedLineEdit.setDraft,
    closeLine: () => setState(closeLine(state)),
    addLine: () => setState(addLine(state)),
    deleteOpenLine: () => setState(deleteOpenLine(state)),
    undoDeletion: () => setState(undoDeletion(state)),
    clearEdits() {
      storedLineEdit.clearDraft();
      storedScript.clearDraft();
    },
  };
}
