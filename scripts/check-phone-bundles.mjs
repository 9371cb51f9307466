// Checks the output of `expo export --source-maps` for Android and iOS.
import { readFileSync, statSync } from "node:fs";

import { exitWithMessage } from "./exit.mjs";

const EXPORT_DIRECTORY = "apps/mobile/dist";
const ENTRY_SOURCE = "/apps/mobile/index.tsx";
const FORBIDDEN_SOURCE_PATTERN = /^\/apps\/mobile\/((dev|e2e|test)\/|src\/.*\.test\.tsx?$)/;
const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;

function readExportedJson(filePath) {
  return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${filePath}`, "utf8"));
}

function checkSources(bundlePath) {
  const { sources } = readExportedJson(`${bundlePath}.map`);
  // The pattern would match nothing if the format of the paths changed.
  if (!sources.includes(ENTRY_SOURCE)) exitWithMessage(`${bundlePath} lacks ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    exitWithMessage(`${bundlePath} contains dev or test code: ${forbiddenSources.join(", ")}`);
  }
}

function checkSize(bundlePath, maxBytes) {
  const { size } = statSync(`${EXPORT_DIRECTORY}/${bundlePath}`);
  const message = `${bundlePath} has ${size} bytes; the limit is ${maxBytes}`;
  if (size > maxBytes) exitWithMessage(message);
  console.log(message);
}

const { android, ios } = readExportedJson("metadata.json").fileMetadata;
checkSources(android.bundle);
checkSources(ios.bundle);
checkSize(android.bundle, MAX_ANDROID_BUNDLE_BYTES);
