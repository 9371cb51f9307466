import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page, type ViewportSize } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "./environment";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "screenshots");
const LAYOUT_DELAY_MS = 250;
export const SMALL_VIEWPORT = { width: 360, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
// Each list ends with the default, in which the test continues.
const COLOR_SCHEMES = ["dark", "light"] as const;
const VIEWPORTS = [SMALL_VIEWPORT, DEFAULT_VIEWPORT];

/**
 * Saves `screenshots/<variant>/<name>.png` for each variant, and checks accessibility.
 * `scrollTarget` is scrolled into view in each variant.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(
        page,
        `${colorScheme}-${viewport.width}x${viewport.height}`,
        name,
        scrollTarget,
      );
    }
    const violations = await listSeriousViolations(page);
    expect.soft(violations, `accessibility violations in ${name} (${colorScheme})`).toEqual([]);
  }
  await setFontScale(page, 2, SMALL_VIEWPORT);
  await saveScreenshot(page, "large-text", name, scrollTarget);
  await setFontScale(page, 1, DEFAULT_VIEWPORT);
}

async function saveScreenshot(
  page: Page,
  variant: string,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  // Charts and lists redraw over several frames after onLayout, and signal no completion.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await scrollTarget?.scrollIntoViewIfNeeded();
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
}

/** The preview reads the root font size on a resize, so `viewport` must differ from the last. */
export async function setFontScale(
  page: Page,
  fontScale: number,
  viewport: ViewportSize,
): Promise<void> {
  await page.addStyleTag({ content: `html { font-size: ${fontScale * 100}% }` });
  await page.setViewportSize(viewport);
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
