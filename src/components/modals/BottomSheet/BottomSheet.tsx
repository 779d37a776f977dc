import {useState, type ReactElement} from 'react';
import {Modal} from 'react-native';

import {SheetPanel, type SheetPanelProps} from './SheetPanel';
import {createSheetQueue, SheetQueueContext} from './sheetQueue';
import {useSheetPresentation} from './useSheetPresentation';

/**
 * Sibling sheets show one at a time, so a screen can close one and open the
 * next in the same update. To show a sheet over another, nest it in `children`.
 */
export function BottomSheet(props: SheetPanelProps): ReactElement | null {
  const isPresented = useSheetPresentation(props.isVisible);
  const [nestedQueue] = useState(createSheetQueue);
  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}>
      <SheetQueueContext value={nestedQueue}>
        <SheetPanel {...props} />
      </SheetQueueContext>
    </Modal>
  );
}
