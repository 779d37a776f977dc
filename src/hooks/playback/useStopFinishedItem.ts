import {useEffect} from 'react';

import {useAudioServices} from './useAudioServices';

/** For a screen that shows how an item ended. Closing it takes a finished or failed item out of the mini-player. */
export function useStopFinishedItem(): void {
  const {controller} = useAudioServices();
  useEffect(
    () => () => {
      if (['completed', 'failed'].includes(controller.state.current.status)) {
        controller.stop();
      }
    },
    [controller],
  );
}
