import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { API_URL, APP_DIRECTORY, REPOSITORY_DIRECTORY } from "./environment";

export const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, "dev/dist");

// Only a development build logs React's warnings.
const BUILD_OPTIONS = process.env.E2E_BUILD === "development" ? ["--dev"] : [];
const EXPORT_ARGUMENTS = ["export", "--platform", "web", "--no-minify", ...BUILD_OPTIONS];
const GENERATED_PATH_PATTERN = /^dev\/(\.expo|dist|node_modules|public)\/|\.test\.tsx?$/;

/** Exports the browser preview, unless the last export was made from the same inputs. */
export function exportPreview(): void {
  const markerPath = path.join(EXPORT_DIRECTORY, `inputs-${hashInputs()}`);
  if (existsSync(markerPath)) return;

  console.log("Exporting the browser preview…");
  execFileSync(require.resolve("expo/bin/cli"), EXPORT_ARGUMENTS, {
    cwd: path.join(APP_DIRECTORY, "dev"),
    env: { ...process.env, KAADI_API_URL: API_URL, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  writeFileSync(markerPath, "");
}

function hashInputs(): string {
  const sourcePaths = ["src", "dev"]
    .map((directory) => path.join(APP_DIRECTORY, directory))
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => !GENERATED_PATH_PATTERN.test(path.relative(APP_DIRECTORY, filePath)));

  const hash = createHash("sha256").update(API_URL).update(EXPORT_ARGUMENTS.join());
  for (const filePath of [path.join(REPOSITORY_DIRECTORY, "package-lock.json"), ...sourcePaths]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}
