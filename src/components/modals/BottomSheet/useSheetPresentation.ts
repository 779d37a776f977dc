import {useContext, useEffect, useState} from 'react';

import {motion} from '../../../theme';
import {SheetQueueContext} from './sheetQueue';

/** True from the sheet's turn in the queue until its exit animation ends. */
export function useSheetPresentation(isVisible: boolean): boolean {
  const queue = useContext(SheetQueueContext);
  const [isPresented, setIsPresented] = useState(false);
  const isQueued = isVisible || isPresented;
  const isExiting = !isVisible && isPresented;

  useEffect(() => {
    if (isQueued) {
      return queue.enqueueSheet(() => setIsPresented(true));
    }
  }, [isQueued, queue]);

  useEffect(() => {
    if (isExiting) {
      const timer = setTimeout(() => setIsPresented(false), motion.quickMs);
      return () => clearTimeout(timer);
    }
  }, [isExiting]);

  return isPresented;
}
