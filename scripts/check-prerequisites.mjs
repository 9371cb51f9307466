// Exits with one line that names the fix. It imports no package, so that it runs on an old Node.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { exitWithMessage } from "./exit.mjs";

function checkNode() {
  const { engines } = JSON.parse(readFileSync("package.json", "utf8"));
  const minimumVersion = engines.node.replace(">=", "");
  const version = process.versions.node;
  if (version.localeCompare(minimumVersion, "en", { numeric: true }) < 0) {
    exitWithMessage(`Node ${version} is too old. Install Node ${minimumVersion} or later.`);
  }
  if (!existsSync("node_modules")) exitWithMessage("The app's packages are missing. Run: npm ci");
}

function checkServer() {
  const poetryArguments = ["-C", "server", "run", "python", "-m", "dev.services"];
  const { error, status, stderr } = spawnSync("poetry", poetryArguments, { encoding: "utf8" });
  if (error) {
    exitWithMessage("Poetry was not found. Install Poetry 2, then run: poetry -C server install");
  }
  if (stderr.includes("ModuleNotFoundError")) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  if (status !== 0) exitWithMessage(stderr.trim());
}

checkNode();
checkServer();
