import { EventEmitter } from "node:events";

class FakeSocket extends EventEmitter {
  connected = true;
  connect = jest.fn(() => this);
  disconnect = jest.fn(() => this);
}

let latestSocket = new FakeSocket();

/** Replaces the export of socket.io-client. */
export const io = jest.fn(() => (latestSocket = new FakeSocket()));

/** `emit` on the returned socket delivers an event to the app. */
export function getSocket(): FakeSocket {
  return latestSocket;
}
