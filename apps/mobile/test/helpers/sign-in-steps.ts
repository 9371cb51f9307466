import { createFakeApi, type FakeApi } from "./fake-api";
import { advanceTime, fillField, pressButton, renderApp } from "./render-app";

export function acceptSignIn(api: FakeApi) {
  api.on("POST /auth/otp", () => ({ expiresInSeconds: 300, signUpPauseSeconds: null }));
  api.on("POST /auth/verify", () => ({ accessToken: "new-token", user: api.home.user }));
}

export function openWelcome() {
  const api = createFakeApi();
  acceptSignIn(api);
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
