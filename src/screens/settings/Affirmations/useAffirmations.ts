import {
  createAffirmation,
  isWidgetFull,
  limitWidgetFlags,
  moveAffirmation,
} from '@sotto/domain/account';
import {
  type Affirmation,
  MAX_WIDGET_AFFIRMATION_COUNT,
} from '@sotto/domain/profile';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useToast} from '../../../hooks/useToast';
import {saveAffirmations} from '../../../services/account/affirmationWrites';
import {createId} from '../../../services/createId';
import {getErrorMessage} from '../../../services/errors/getErrorMessage';
import {useAppSelector} from '../../../store/typedHooks';

export interface EditorState {
  affirmation: Affirmation;
  isNew: boolean;
  isVisible: boolean;
}

interface AffirmationList {
  affirmations: Affirmation[];
  /** Stays set after closing, for the sheet's exit animation. */
  editor: EditorState | null;
  addRow(): void;
  editRow(affirmation: Affirmation): void;
  closeEditor(): void;
  moveRow(sourceIndex: number, targetIndex: number): void;
  setShowInWidget(affirmation: Affirmation, showInWidget: boolean): void;
}

export function useAffirmations(): AffirmationList {
  const scope = useAccountScope();
  const {showErrorToast} = useToast();
  const affirmations = limitWidgetFlags(
    useAppSelector(state => state.account.affirmations),
  );
  const [editor, setEditor] = useState<EditorState | null>(null);

  // The listener shows a pending write at once, and reverts it if the server refuses it.
  function saveRows(rows: Affirmation[]): void {
    saveAffirmations(scope, rows).catch(error =>
      showErrorToast(getErrorMessage(error)),
    );
  }

  return {
    affirmations,
    editor,
    addRow() {
      const affirmation = createAffirmation(affirmations, {
        id: createId(),
        text: '',
      });
      setEditor({affirmation, isNew: true, isVisible: true});
    },
    editRow: affirmation =>
      setEditor({affirmation, isNew: false, isVisible: true}),
    closeEditor: () =>
      setEditor(state => state && {...state, isVisible: false}),
    moveRow(sourceIndex, targetIndex) {
      saveRows(moveAffirmation(affirmations, sourceIndex, targetIndex));
      AccessibilityInfo.announceForAccessibility(
        `Position ${targetIndex + 1} of ${affirmations.length}`,
      );
    },
    setShowInWidget(affirmation, showInWidget) {
      if (showInWidget && isWidgetFull(affirmations)) {
        showErrorToast(
          `The widget holds ${MAX_WIDGET_AFFIRMATION_COUNT}. Switch another one off first.`,
        );
      } else {
        saveRows([{...affirmation, showInWidget}]);
      }
    },
  };
}
