import { useState } from "react";

import { AgentHome } from "@/components/agents/agent-home";
import { SuperAgentHome } from "@/components/agents/super-agent-home";
import { CustomerHome } from "@/components/home/customer-home";
import { InvitationCards, InvitationSheet } from "@/components/invitations/received-invitations";
import type { Invitation } from "@/lib/invitations/requests";
import { useCurrentUser } from "@/lib/session/session";

export default function HomeScreen() {
  const { role } = useCurrentUser();
  // Held here, because accepting the invitation changes the role while its sheet is open.
  const [openInvitation, setOpenInvitation] = useState<Invitation>();
  return (
    <>
      {role === "customer" && (
        <CustomerHome invitations={<InvitationCards onOpen={setOpenInvitation} />} />
      )}
      {role === "agent" && <AgentHome />}
      {role === "super_agent" && <SuperAgentHome />}
      {openInvitation && (
        <InvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(undefined)} />
      )}
    </>
  );
}
