export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}
