import { test as baseTest, expect, type Page } from "@playwright/test";

import { collectConsoleProblems } from "./console-problems";
import { setProviderModes } from "./dev-routes";

interface Fixtures {
  consoleProblems: Set<string>;
  providerReset: void;
  /** A second phone, with its own storage. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, provide) => {
      const problems = new Set<string>();
      collectConsoleProblems(context, problems);
      await provide(problems);
      expect([...problems], "console errors and warnings").toEqual([]);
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
  secondPage: async ({ browser, consoleProblems }, provide) => {
    const context = await browser.newContext();
    collectConsoleProblems(context, consoleProblems);
    await provide(await context.newPage());
    await context.close();
  },
});
