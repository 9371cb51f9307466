import { AgentHome } from "@/components/agents/agent-home";
import { SuperAgentHome } from "@/components/agents/super-agent-home";
import { CustomerHome } from "@/components/home/customer-home";
import { useCurrentUser } from "@/lib/session/session";

const HOMES = { customer: CustomerHome, agent: AgentHome, super_agent: SuperAgentHome };

export default function HomeScreen() {
  const Home = HOMES[useCurrentUser().role];
  return <Home />;
}
