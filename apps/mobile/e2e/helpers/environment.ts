import { existsSync } from "node:fs";
import path from "node:path";

export const APP_DIRECTORY = path.resolve(__dirname, "../..");
export const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, "../..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "server");

const ENV_FILE_PATH = path.join(REPOSITORY_DIRECTORY, ".env");
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

export const API_PORT = Number(process.env.E2E_PORT || 8090);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
