import { once } from "node:events";
import { connect } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|u?tun|vbox|veth|virbr|vmnet|wg)/;
const POLL_INTERVAL_MS = 500;

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function findLanAddress() {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface?.address ?? "localhost";
}

export async function isPortInUse(port) {
  const socket = connect(port, "localhost");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the first 2xx response. */
export async function waitForUrl(url) {
  while (true) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response;
    await sleep(POLL_INTERVAL_MS);
  }
}
