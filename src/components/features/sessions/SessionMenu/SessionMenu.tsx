import {type ReactElement, useState} from 'react';

import {ActionSheet} from '../../../modals';
import {CopySheet} from './CopySheet';
import {DeleteSheet} from './DeleteSheet';
import {RenameSheet} from './RenameSheet';
import type {SessionSheetProps, SheetName} from './sheetTypes';
import {useMenuActions} from './useMenuActions';

/** The actions on one session. Keep it mounted after `onClose`, because an action can open another sheet. */
export function SessionMenu({
  session,
  ...menuProps
}: SessionSheetProps): ReactElement {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const actions = useMenuActions(session, setSheetName);

  function getSheetProps(name: SheetName): SessionSheetProps {
    return {
      session,
      isVisible: sheetName === name,
      onClose: () => setSheetName(null),
    };
  }

  return (
    <>
      <ActionSheet {...menuProps} title={session.title} actions={actions} />
      <RenameSheet {...getSheetProps('rename')} />
      <CopySheet {...getSheetProps('copy')} />
      <DeleteSheet {...getSheetProps('delete')} />
    </>
  );
}
