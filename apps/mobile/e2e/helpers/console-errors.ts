import type { BrowserContext, ConsoleMessage } from "@playwright/test";

import { API_URL } from "./environment";

// Chromium logs these itself, even when the app handles the failure. Status 500 is never expected.
const FAILED_REQUEST_PATTERN = /^Failed to load resource: (net::|.* status of (4\d\d|50[234]))/;
const DISCONNECTED_PATTERN = /net::ERR_INTERNET_DISCONNECTED|WebSocket is closed before/;
// Software WebGL logs a performance hint whenever it composites a chart's canvas.
const WEBGL_HINT_PATTERN = /GL Driver Message \(OpenGL, Performance/;
// A development build opens Metro's sockets, which a static export does not have.
const METRO_SOCKET_PATTERN = /^WebSocket connection to '.*\/(hot|message)' failed/;

/** Adds each uncaught exception, console error and console warning to `errors`. */
export function collectConsoleErrors(context: BrowserContext, errors: Set<string>): void {
  context.on("weberror", (webError) => errors.add(String(webError.error().stack)));
  context.on("console", (message) => {
    const isErrorOrWarning = message.type() === "error" || message.type() === "warning";
    if (isErrorOrWarning && !isExpectedBrowserMessage(message)) {
      errors.add(`${message.text()} (${message.location().url})`);
    }
  });
}

function isExpectedBrowserMessage(message: ConsoleMessage): boolean {
  const isApiRequest = message.location().url.startsWith(API_URL);
  return (
    (isApiRequest && FAILED_REQUEST_PATTERN.test(message.text())) ||
    DISCONNECTED_PATTERN.test(message.text()) ||
    METRO_SOCKET_PATTERN.test(message.text()) ||
    WEBGL_HINT_PATTERN.test(message.text())
  );
}
