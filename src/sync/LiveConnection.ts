import type { ClientMessage, ServerMessage } from '../api/schemas';
import { Emitter } from '../platform/Emitter';
import type { MessageChannel, Unsubscribe } from '../platform/services';
import { getBackoffDelayMs } from './backoff';

const SESSION_REFUSED_CLOSE_CODE = 4401;

/** Keeps the `/ws` socket open between `connect` and `disconnect`, reconnecting with backoff. */
export class LiveConnection implements MessageChannel {
  private readonly messages = new Emitter<ServerMessage>();
  private readonly refusals = new Emitter();
  private socket: WebSocket | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly apiUrl: string) {}

  connect(token: string, previousFailureCount = 0): void {
    this.disconnect();
    let failureCount = previousFailureCount;
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/ws`);
    // The token is sent in a message because proxies log URLs.
    socket.onopen = () => this.sendMessage({ type: 'authenticate', token });
    socket.onmessage = event => {
      failureCount = 0;
      this.messages.notifyListeners(JSON.parse(event.data));
    };
    // Every error is followed by a close event, which reconnects.
    socket.onerror = () => {};
    socket.onclose = event => {
      if (event.code === SESSION_REFUSED_CLOSE_CODE) {
        this.refusals.notifyListeners();
      }
      failureCount += 1;
      this.reconnectTimer = setTimeout(
        () => this.connect(token, failureCount),
        getBackoffDelayMs(failureCount),
      );
    };
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      // Android does not close a socket that is still connecting, so it can open later.
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  sendMessage(message: ClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  onMessage(listener: (message: ServerMessage) => void): Unsubscribe {
    return this.messages.addListener(listener);
  }

  onSessionRefusal(listener: () => void): Unsubscribe {
    return this.refusals.addListener(listener);
  }
}
