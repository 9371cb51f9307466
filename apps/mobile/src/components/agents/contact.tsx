import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { RecipientCard } from "@/components/payments/recipient-card";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { useDevice } from "@/device/device-services";
import { useAgentHome } from "@/lib/agents/queries";
import type { Contact } from "@/lib/agents/types";
import { formatPhone } from "@/lib/formats/phone";

interface ContactCardProps {
  contact: Contact;
  detail?: string;
  onChange?(): void;
}

export function ContactCard({ contact: { name, phone }, detail, onChange }: ContactCardProps) {
  return (
    <RecipientCard
      name={name}
      details={detail ? `${formatPhone(phone)}\n${detail}` : formatPhone(phone)}
      avatar={<Avatar name={name} tone="raised" />}
      onChange={onChange}
    />
  );
}

interface CallButtonProps {
  contact: Contact;
  variant?: "surface" | "raised" | "primary" | "pill";
}

/** Opens the dialler. On a device without one, it shows the number instead. */
export function CallButton({ contact: { name, phone }, variant }: CallButtonProps) {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const call = useMutation({ mutationFn: () => openUrl(`tel:${phone}`) });
  const action = { label: t("agents.call.action", { name }), onPress: () => call.mutate() };
  return (
    <>
      {variant === "primary" || variant === "pill" ? (
        <Button icon="call" variant={variant} {...action} />
      ) : (
        <IconButton icon="call" variant={variant} {...action} />
      )}
      <Sheet
        isOpen={call.isError}
        title={name}
        onClose={call.reset}
        footer={<Button variant="secondary" label={t("common.done")} onPress={call.reset} />}
      >
        <Heading title={formatPhone(phone)} description={t("agents.call.failed")} align="center" />
      </Sheet>
    </>
  );
}

export function SuperAgentCallButton() {
  const superAgent = useAgentHome().data?.superAgent;
  return superAgent && <CallButton contact={superAgent} variant="pill" />;
}
