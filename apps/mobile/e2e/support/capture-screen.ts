import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "./environment";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "screenshots");
const LAYOUT_DELAY_MS = 250;
// Each list ends with the default, in which the test continues.
const COLOR_SCHEMES = ["dark", "light"] as const;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** Saves `screenshots/<scheme>-<size>/<name>.png` for each variant, and checks accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // react-native-web's useColorScheme misses a change that arrives during a render.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      // Charts and lists redraw over several frames after onLayout, and signal no completion.
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const variant = `${colorScheme}-${viewport.width}x${viewport.height}`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
    }
    const violations = await listSeriousViolations(page);
    expect.soft(violations, `accessibility violations in ${name} (${colorScheme})`).toEqual([]);
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe need not open a second page to merge their results.
    .setLegacyMode()
    .options({
      resultTypes: ["violations"],
      // This rule is about scrolling with a desktop browser's Tab and arrow keys.
      rules: { "scrollable-region-focusable": { enabled: false } },
    })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
