import { EventEmitter } from "node:events";

class FakeSocket extends EventEmitter {
  connected = true;
  connect = jest.fn(() => this);
  disconnect = jest.fn(() => this);
  private catchAllListener?: () => void;

  onAny(listener: () => void) {
    this.catchAllListener = listener;
  }

  /** As in socket.io-client, `onAny` runs first, and only for the server's own events. */
  override emit(eventName: string, payload?: unknown): boolean {
    if (eventName !== "connect") this.catchAllListener?.();
    return super.emit(eventName, payload);
  }
}

let latestSocket = new FakeSocket();

/** Replaces the export of socket.io-client. */
export const io = jest.fn(() => (latestSocket = new FakeSocket()));

/** `emit` on the returned socket delivers an event to the app. */
export function getSocket(): FakeSocket {
  return latestSocket;
}
