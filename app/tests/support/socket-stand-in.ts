import { EventEmitter } from "node:events";

/** Fires the server's events when a test tells it to. */
class SocketStandIn extends EventEmitter {
  io = new EventEmitter();
  connected = false;

  connect() {
    this.connected = true;
    queueMicrotask(() => this.emit("connect"));
    return this;
  }

  disconnect() {
    if (this.connected) this.emit("disconnect");
    this.connected = false;
    return this;
  }

  off() {
    this.io.removeAllListeners();
    return this.removeAllListeners();
  }
}

export const socket = new SocketStandIn();

export const openLiveSocket = () => socket.connect();
