import { once } from "node:events";
import { createReadStream, statSync } from "node:fs";
import { createServer, type Server } from "node:http";
import path from "node:path";

import { PREVIEW_PORT, PREVIEW_URL } from "./environment";
import { EXPORT_DIRECTORY } from "./preview-export";

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
  ".json": "application/json",
  ".wasm": "application/wasm",
};

/** Serves the export. Unlike `expo serve`, it answers a route of the app with index.html. */
export async function servePreview(): Promise<Server> {
  const server = createServer((request, response) => {
    const filePath = resolveFilePath(new URL(request.url ?? "/", PREVIEW_URL).pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    createReadStream(filePath).pipe(response.setHeader("Content-Type", contentType));
  });
  await once(server.listen(PREVIEW_PORT, "127.0.0.1"), "listening");
  return server;
}

function resolveFilePath(urlPath: string): string {
  const filePath = path.join(EXPORT_DIRECTORY, urlPath);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, "index.html");
}
