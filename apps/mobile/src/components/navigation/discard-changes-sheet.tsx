import { useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onDiscard(): void;
}

/** Asks before Back discards the input of the enclosing screen. */
export function DiscardChangesSheet({ hasChanges, onDiscard, ...texts }: DiscardChangesSheetProps) {
  const isFocused = useIsFocused();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  usePreventRemove(hasChanges && isFocused, setBlockedNavigation);

  function discardChanges() {
    onDiscard();
    setBlockedNavigation(undefined);
    blockedNavigation?.repeat();
  }

  return (
    <ConfirmSheet
      {...texts}
      isOpen={blockedNavigation !== undefined}
      onConfirm={discardChanges}
      onClose={() => setBlockedNavigation(undefined)}
    />
  );
}
