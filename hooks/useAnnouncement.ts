import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on phones when it appears. Browsers do so for the roles `alert` and `status`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
