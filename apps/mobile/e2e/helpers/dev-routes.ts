import type { User } from "@/lib/api/types";

import { createApiClient, fetchOrThrow, readBody } from "./api";
import { API_URL } from "./environment";

export interface TestUser {
  id: string;
  /** In E.164 format. */
  phone: string;
  transactionPin: string;
  accessToken: string;
}

export interface TestCard {
  serial: string;
  cardPin: string;
}

interface UserOptions {
  role?: User["role"];
  superAgentId?: string;
  fullName?: string;
  balanceKobo?: number;
  creditLimitKobo?: number;
}

interface CardOptions {
  valueKobo: number;
  status?: "issued" | "allocated" | "sold";
  superAgentId?: string;
  agentId?: string;
}

type ProviderMode = "successful" | "failed" | "pending" | "timeout";

/** An agent without `superAgentId` gets a new super agent, so the seeded group stays unchanged. */
export async function createUser(options: UserOptions = {}): Promise<TestUser> {
  if (options.role === "agent" && !options.superAgentId) {
    const superAgent = await createUser({ role: "super_agent" });
    return createUser({ ...options, superAgentId: superAgent.id });
  }
  const response = await callDevRoute("POST", "/users", { role: "customer", ...options });
  return response.json();
}

export async function createCards(
  options: CardOptions & { quantity: number },
): Promise<TestCard[]> {
  const response = await callDevRoute("POST", "/cards", { status: "sold", ...options });
  return (await response.json()).items;
}

export async function createCard(options: CardOptions): Promise<TestCard> {
  const [card] = await createCards({ ...options, quantity: 1 });
  return card;
}

export async function readOtpCode(phone: string): Promise<string> {
  const response = await callDevRoute("GET", `/sms?${new URLSearchParams({ phone })}`);
  return (await response.json()).otpCode;
}

/** Signs in through the API as the test login of `role`, which has a few weeks of activity. */
export async function signInSeededUser(role: User["role"]): Promise<TestUser> {
  const { phone, transactionPin } = await (await callDevRoute("GET", `/login?role=${role}`)).json();
  const client = createApiClient();
  await client.POST("/auth/otp", { body: { phone } });
  const otpCode = await readOtpCode(phone);
  const { accessToken, user } = await readBody(
    client.POST("/auth/verify", { body: { phone, otpCode, transactionPin } }),
  );
  return { id: user.id, phone, transactionPin, accessToken };
}

/** Sets the provider's answer to the payments of `user`, and to their status queries. */
export async function setProviderMode(user: TestUser, mode: ProviderMode): Promise<void> {
  await callDevRoute("PUT", "/provider/user", { userId: user.id, mode });
}

export async function settlePendingPayments(user: TestUser, mode: ProviderMode): Promise<void> {
  await setProviderMode(user, mode);
  await callDevRoute("POST", `/requery?userId=${user.id}`);
}

function callDevRoute(method: string, path: string, body?: object): Promise<Response> {
  const headers = { "Content-Type": "application/json" };
  return fetchOrThrow(
    new Request(`${API_URL}/dev${path}`, { method, headers, body: JSON.stringify(body) }),
  );
}
