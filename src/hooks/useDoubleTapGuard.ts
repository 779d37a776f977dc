import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * `isVisible`, except that it turns false one double-tap interval late. For a control that a press
 * replaces, so that the second tap of a double tap cannot land on its replacement.
 */
export function useDoubleTapGuard(isVisible: boolean): boolean {
  const [wasVisible, setWasVisible] = useState(isVisible);

  useEffect(() => {
    if (isVisible) {
      setWasVisible(true);
      return;
    }
    const timer = setTimeout(
      () => setWasVisible(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isVisible]);

  return isVisible || wasVisible;
}
