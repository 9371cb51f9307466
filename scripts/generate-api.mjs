// Writes the server's OpenAPI file, and the app's API types, bank and word lists, and default limits.
import { execSync } from "node:child_process";
import { cpSync, writeFileSync } from "node:fs";

const OPENAPI_PATH = "server/openapi.json";
const OUTPUT_DIRECTORY = "apps/mobile/src/lib/api/generated";
const PRINT_CONFIG =
  "from kaadi.client_config import CONFIG; print(CONFIG.model_dump_json(by_alias=True, indent=2))";

writeFileSync(OPENAPI_PATH, execSync("poetry -C server run python -m kaadi.openapi"));
execSync(
  `openapi-typescript ${OPENAPI_PATH} --output ${OUTPUT_DIRECTORY}/schema.ts --default-non-nullable=false`,
);
cpSync("server/kaadi/gateways/banks.json", `${OUTPUT_DIRECTORY}/banks.json`);
writeFileSync(
  `${OUTPUT_DIRECTORY}/config.json`,
  execSync(`poetry -C server run python -c "${PRINT_CONFIG}"`),
);
writeFileSync(
  `${OUTPUT_DIRECTORY}/word-lists.json`,
  execSync("poetry -C server run python -m kaadi.word_lists"),
);
