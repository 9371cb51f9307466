import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import {
  listRemovalSteps,
  type RemovalStep,
  removeAgent,
  updateAgent,
} from "@/lib/agents/management";
import { formatContact } from "@/lib/agents/presentation";
import type { AgentDetail } from "@/lib/agents/types";

import { PinActionSheet } from "./pin-action-sheet";

export type AgentAction = "pause" | "resume" | "remove";

interface AgentSheetProps {
  agent: AgentDetail;
  onClose(): void;
}

export function AgentActionSheet({
  action,
  agent,
  onClose,
}: AgentSheetProps & { action: AgentAction }) {
  const { t } = useTranslation();
  if (action === "remove") return <RemovalSheet agent={agent} onClose={onClose} />;
  const isSuspended = action === "pause";
  return (
    <PinActionSheet
      texts={t(`agents.actions.${action}`, { returnObjects: true })}
      contact={agent}
      sendRequest={(fields) => updateAgent(agent.id, { ...fields, isSuspended })}
      onClose={onClose}
    />
  );
}

function RemovalSheet({ agent, onClose }: AgentSheetProps) {
  const { t } = useTranslation();
  const steps = listRemovalSteps(agent);

  function returnHome() {
    onClose();
    router.dismissTo("/");
  }

  if (steps.length > 0) return <RemovalStepsSheet agent={agent} steps={steps} onClose={onClose} />;
  return (
    <PinActionSheet
      texts={t("agents.actions.remove", { returnObjects: true })}
      contact={agent}
      sendRequest={(fields) => removeAgent(agent.id, fields)}
      onClose={onClose}
      onDone={returnHome}
    />
  );
}

function RemovalStepsSheet({ agent, steps, onClose }: AgentSheetProps & { steps: RemovalStep[] }) {
  const { t } = useTranslation();
  const [{ link }] = steps;

  function openScreen(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet
      isOpen
      title={t("agents.removalSteps.title")}
      subtitle={formatContact(agent)}
      onClose={onClose}
      footer={
        <>
          {link && <Button label={link.label} onPress={() => openScreen(link.href)} />}
          <Button variant="secondary" label={t("requests.goBack")} onPress={onClose} />
        </>
      }
    >
      {steps.map(({ message }) => (
        <Banner key={message} message={message} />
      ))}
    </Sheet>
  );
}
