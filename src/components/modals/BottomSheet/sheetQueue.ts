import {createContext} from 'react';

/** UIKit completes a dismissal asynchronously, even one with no animation. */
const DISMISSAL_DELAY_MS = 80;

interface SheetQueue {
  /** Calls `presentSheet` once every earlier sheet has left. Returns the function that leaves. */
  enqueueSheet: (presentSheet: () => void) => () => void;
}

/** iOS drops a Modal that is presented while a sibling Modal is shown or dismissing. */
export function createSheetQueue(): SheetQueue {
  let entries: (() => void)[] = [];

  function dequeueSheet(presentSheet: () => void): void {
    const wasFirst = entries[0] === presentSheet;
    entries = entries.filter(entry => entry !== presentSheet);
    if (wasFirst && entries.length > 0) {
      setTimeout(() => entries[0]?.(), DISMISSAL_DELAY_MS);
    }
  }

  function enqueueSheet(presentSheet: () => void): () => void {
    entries.push(presentSheet);
    if (entries.length === 1) {
      presentSheet();
    }
    return () => dequeueSheet(presentSheet);
  }

  return {enqueueSheet};
}

/** Each sheet gives its children a new queue, since a Modal can present a nested one. */
export const SheetQueueContext = createContext(createSheetQueue());
