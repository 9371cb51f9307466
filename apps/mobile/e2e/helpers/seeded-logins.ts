import type { User } from "@/lib/api/types";

import { createApiClient, readBody } from "./api";
import { readOtpCode, type TestUser } from "./dev-routes";

// Defined in server/dev/logins.py and server/dev/factories.py.
const PHONES_BY_ROLE = {
  customer: "+2348031110001",
  agent: "+2348031110002",
  super_agent: "+2348031110003",
};
const TRANSACTION_PIN = "2580";

/** Signs in through the API as the test login of `role`, which has a few weeks of activity. */
export async function signInSeededUser(role: User["role"]): Promise<TestUser> {
  const phone = PHONES_BY_ROLE[role];
  const client = createApiClient();
  await client.POST("/auth/otp", { body: { phone } });
  const otpCode = await readOtpCode(phone);
  const { accessToken, user } = await readBody(
    client.POST("/auth/verify", { body: { phone, otpCode, transactionPin: TRANSACTION_PIN } }),
  );
  return { id: user.id, phone, transactionPin: TRANSACTION_PIN, accessToken };
}
