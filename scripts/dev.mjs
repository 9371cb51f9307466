// Prepares the dev database, then runs the server, the worker, Metro and the browser preview.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { PassThrough } from "node:stream";

import { concurrently } from "concurrently";

import { exitWithMessage } from "./exit.mjs";
import { findLanAddress, isPortInUse, waitForUrl } from "./network.mjs";

const KILL_TIMEOUT_MS = 10_000;

if (existsSync(".env")) process.loadEnvFile(".env");

const serverPort = await readFreePort("PORT", 8000);
const metroPort = await readFreePort("METRO_PORT", 8081);
const previewPort = await readFreePort("PREVIEW_PORT", 8082);
const lanAddress = process.env.LAN_ADDRESS || findLanAddress();

const databaseSummary = prepareDatabase();
void printSummaryWhenReady();
process.exit(await runCommands());

async function readFreePort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    exitWithMessage(`${variableName} must be a port number, got "${value}".`);
  }
  if (await isPortInUse(port)) {
    exitWithMessage(`Port ${port} is in use. Stop its process, or set ${variableName} in .env.`);
  }
  return port;
}

/** Returns the text that lists the test logins and unused cards. */
function prepareDatabase() {
  console.log("Preparing the dev database…");
  const { status, stdout } = spawnSync("poetry", ["run", "python", "-m", "dev.preparation"], {
    cwd: "server",
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
  if (status !== 0) process.exit(1);
  return stdout;
}

/** Runs every command until one ends, then stops the others. Returns the exit code. */
function runCommands() {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  // gunicorn and Celery print tracebacks when they are interrupted.
  process.once("SIGINT", () => outputStream.unpipe().resume());

  const { result } = concurrently(listCommands(), {
    killOthersOn: ["success", "failure"],
    killTimeout: KILL_TIMEOUT_MS,
    successCondition: "first",
    prefixColors: "auto",
    outputStream,
  });
  return result.then(() => 0).catch(() => 1);
}

function listCommands() {
  const expoEnvironment = {
    // Needs no Expo account or internet connection.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // Turns off the QR code, the key commands and the download of the desktop debugger.
    EXPO_UNSTABLE_HEADLESS: "1",
    KAADI_SUPPORT_PHONE: "+2348000000000",
    KAADI_SUPPORT_EMAIL: "support@kaadi.example",
    KAADI_PRIVACY_URL: "https://kaadi.example/privacy",
    KAADI_TERMS_URL: "https://kaadi.example/terms",
    KAADI_APP_STORE_URL: "https://kaadi.example/app-store",
    KAADI_API_URL: `http://${lanAddress}:${serverPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    ...process.env,
  };
  return [
    {
      name: "server",
      cwd: "server",
      command: "poetry run gunicorn dev.wsgi:app --reload --graceful-timeout=1 --log-level=warning",
      env: { PORT: serverPort },
    },
    {
      name: "worker",
      cwd: "server",
      command: "poetry run celery --quiet --app=dev.worker worker --pool=solo",
    },
    {
      name: "beat",
      cwd: "server",
      command: "poetry run celery --quiet --app=dev.worker beat",
    },
    {
      name: "preview",
      cwd: "apps/mobile/dev",
      command: `expo start --port ${previewPort}`,
      env: { ...expoEnvironment, KAADI_API_URL: `http://localhost:${serverPort}` },
    },
    {
      name: "metro",
      cwd: "apps/mobile",
      command: `expo start --port ${metroPort}`,
      // This process gets the terminal, to show the QR code for a phone.
      raw: true,
      env: { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1" },
    },
  ];
}

async function printSummaryWhenReady() {
  await waitForUrl(`http://localhost:${serverPort}/health`);
  await waitForUrl(`http://localhost:${metroPort}/status`);
  const previewPage = await waitForUrl(`http://localhost:${previewPort}`);
  console.log(`
Kaadi is running. Press Ctrl-C to stop it.
  Browser      http://localhost:${previewPort} (the first build takes about a minute)
  Phone        exp://${lanAddress}:${metroPort} (in Expo Go, on the same network)
  API          http://${lanAddress}:${serverPort}
${databaseSummary}`);
  await requestPreviewBundle(previewPage);
}

/** Makes Metro build the preview now, instead of when a browser first asks for it. */
async function requestPreviewBundle(previewPage) {
  const [, bundlePath] = (await previewPage.text()).match(/<script src="([^"]+)"/);
  // Metro prints a build failure itself.
  await fetch(new URL(bundlePath, previewPage.url), { method: "HEAD" }).catch(() => null);
}
