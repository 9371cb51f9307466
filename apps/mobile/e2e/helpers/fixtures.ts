import { test as baseTest, expect, type Page } from "@playwright/test";

import { collectConsoleErrors } from "./console-errors";
import { setProviderModes } from "./dev-routes";

interface Fixtures {
  consoleErrors: Set<string>;
  providerReset: void;
  /** A second phone, with its own storage. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = new Set<string>();
      collectConsoleErrors(context, errors);
      await provide(errors);
      expect([...errors], "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
  providerReset: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      await provide();
      await setProviderModes({ payout: "successful", topUp: "successful", payBill: "successful" });
    },
    { auto: true },
  ],
  secondPage: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectConsoleErrors(context, consoleErrors);
    await provide(await context.newPage());
    await context.close();
  },
});
