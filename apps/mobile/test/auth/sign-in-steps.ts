import { createFakeApi } from "@test/support/fake-api";
import { advanceTime, fillField, pressButton, renderApp } from "@test/support/render-app";

export async function openWelcome() {
  const api = createFakeApi();
  api.on("POST /auth/otp", () => undefined);
  api.on("POST /auth/verify", () => ({ accessToken: "new-token", user: api.home.user }));
  return renderApp({ api, role: null });
}

export async function submitPhone(text = "0803 000 0001") {
  await fillField("Phone number", text);
  await pressButton("Continue");
  await advanceTime(0);
}

export async function openCodeScreen() {
  const app = await openWelcome();
  await submitPhone();
  return app;
}

export function getTimestampAfter(durationMs: number): string {
  return new Date(Date.now() + durationMs).toISOString();
}
