import { PinAuthorization } from "@/components/requests/pin-authorization";
import { Sheet } from "@/components/ui/sheet";
import { SheetMessage } from "@/components/ui/sheet-message";
import type { PinConfirmation } from "@/lib/profile/account-changes";

interface PinSheetProps {
  title: string;
  description: string;
  confirmation: PinConfirmation;
}

/** Takes the PIN for a change to the account. The screen shows any other refusal. */
export function PinSheet({ title, description, confirmation }: PinSheetProps) {
  const { isOpen, isSubmitting, error, submitPin, close } = confirmation;
  return (
    <Sheet
      isSecure
      isOpen={isOpen}
      isDismissable={!isSubmitting}
      title={title}
      onClose={close}
      footer={
        <PinAuthorization
          error={error}
          isSubmitting={isSubmitting}
          onSubmit={submitPin}
          onLeave={close}
        />
      }
    >
      <SheetMessage>{description}</SheetMessage>
    </Sheet>
  );
}
