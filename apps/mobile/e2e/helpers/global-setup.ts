import { exportPreview } from "./preview-export";
import { servePreview } from "./preview-server";

/** Returns the teardown function. */
export default async function startPreview(): Promise<() => void> {
  exportPreview();
  const server = await servePreview();
  return () => void server.close();
}
