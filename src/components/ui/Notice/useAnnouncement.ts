import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `message` through the screen reader, since iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
