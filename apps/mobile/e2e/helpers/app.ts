import type { Page } from "@playwright/test";

import type { Session } from "@/lib/session/session-store";

import { createApiClient, readBody } from "./api";
import type { TestUser } from "./dev-routes";
import { API_PORT } from "./environment";

// The app's SESSION_KEY, which cannot be imported outside React Native.
const SESSION_KEY = `kaadi.session.http___127.0.0.1_${API_PORT}`;

/** Launches the app at `path` with `user` already signed in. */
export async function openApp(page: Page, user: TestUser, path = "/"): Promise<void> {
  const session: Session = {
    accessToken: user.accessToken,
    user: await readBody(createApiClient(user).GET("/me")),
  };
  // A static file gives access to the origin's storage without starting the app.
  await page.goto("/metadata.json");
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_KEY, JSON.stringify(session)],
  );
  await page.goto(path);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) {
    // A sheet's keypad comes after the keypad of the screen behind it.
    await page.getByRole("button", { name: digit, exact: true }).last().click();
  }
}
