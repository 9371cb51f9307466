import { test as baseTest, expect, type Page } from "@playwright/test";

import { collectConsoleErrors } from "./console-errors";
import { isolateMediaQueryReads } from "./media-queries";

interface Fixtures {
  consoleErrors: Set<string>;
  /** A second phone, with its own storage. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await context.addInitScript(isolateMediaQueryReads);
    await provide(context);
  },
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = new Set<string>();
      collectConsoleErrors(context, errors);
      await provide(errors);
      expect([...errors], "console errors and warnings").toEqual([]);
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
