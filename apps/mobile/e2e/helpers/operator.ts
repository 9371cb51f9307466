import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { SERVER_DIRECTORY } from "./environment";

/** Runs an operator command on the test database and returns its output. Throws if it fails. */
export async function runOperatorCommand(...commandArguments: string[]): Promise<string> {
  const databaseUrl = process.env.E2E_DATABASE_URL;
  if (!databaseUrl) throw new Error("E2E_DATABASE_URL is not set: the test server did not start");
  const { stdout } = await promisify(execFile)(
    "poetry",
    ["run", "flask", "--app", "dev.wsgi", ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return stdout;
}
