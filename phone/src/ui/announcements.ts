import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Has screen readers speak `text` on mount and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
