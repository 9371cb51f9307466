import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `message` aloud when it changes. The alert role alone announces nothing on a phone. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
