import { expect } from "@playwright/test";

import { API_URL } from "./environment";
import { exportPreview } from "./preview-export";
import { servePreview } from "./preview-server";

const SERVER_START_TIMEOUT_MS = 60_000;

/** Returns the teardown function. */
export default async function startPreview(): Promise<() => void> {
  exportPreview();
  // The server prints its database URL, which ends Playwright's own wait, before it listens.
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: SERVER_START_TIMEOUT_MS });
  const server = await servePreview();
  return () => void server.close();
}
