import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PinAuthorization } from "@/components/requests/pin-authorization";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { SheetMessage } from "@/components/ui/sheet-message";
import { SuccessMark } from "@/components/ui/success-mark";
import { useAnnouncement } from "@/components/ui/use-announcement";
import type { PinFields } from "@/lib/agents/management";
import { formatContact } from "@/lib/agents/presentation";
import { useRefreshAgentQueries } from "@/lib/agents/queries";
import type { Contact } from "@/lib/agents/types";
import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/text/error-messages";

interface PinActionSheetProps extends PropsWithChildren {
  texts: { title: string; message: string; successTitle: string; successMessage: string };
  /** Whom the action concerns. Undefined while loading. */
  contact: Contact | undefined;
  /** Replaces the keypad, for a step before the PIN. */
  footer?: ReactNode;
  sendRequest(fields: PinFields): Promise<unknown>;
  onClose(): void;
  /** Replaces `onClose` after a success. */
  onDone?(): void;
}

/** Confirms a write that is safe to repeat, so needs no tracker. Every attempt has one reference. */
export function PinActionSheet(props: PinActionSheetProps) {
  const { texts, contact, footer, sendRequest, onClose, onDone = onClose, children } = props;
  const { t } = useTranslation();
  const refreshAgentQueries = useRefreshAgentQueries();
  const [reference] = useState(randomUUID);
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (transactionPin: string) => sendRequest({ reference, transactionPin }),
    onSettled: () => void refreshAgentQueries(),
  });
  const hasFailed = error !== null && !hasErrorCode(error, "PIN_INVALID", "PIN_LOCKED");
  useAnnouncement(isSuccess ? texts.successTitle : undefined);
  useAnnouncement(hasFailed && !isRefusal(error) ? t("agents.unconfirmed") : undefined);

  const keypad = (
    <PinAuthorization error={error} isSubmitting={isPending} onSubmit={mutate} onLeave={onClose} />
  );
  return (
    <Sheet
      isOpen
      isSecure
      title={isSuccess ? texts.successTitle : texts.title}
      subtitle={contact && formatContact(contact)}
      isDismissable={!isPending}
      onClose={isSuccess ? onDone : onClose}
      footer={isSuccess ? <Button label={t("common.done")} onPress={onDone} /> : footer || keypad}
    >
      {isSuccess && <SuccessMark />}
      {children}
      {hasFailed ? (
        <Banner
          tone={isRefusal(error) ? "danger" : "warning"}
          message={isRefusal(error) ? getErrorMessage(error) : t("agents.unconfirmed")}
        />
      ) : (
        <SheetMessage>{isSuccess ? texts.successMessage : texts.message}</SheetMessage>
      )}
    </Sheet>
  );
}
