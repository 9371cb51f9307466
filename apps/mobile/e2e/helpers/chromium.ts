import { existsSync } from "node:fs";
import path from "node:path";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : COMMAND_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}
