import type { Network } from "@/services/network";
import type { Acknowledgement, ClientMessage, ServerEvent } from "./protocol";

const ANSWER_TIMEOUT_MILLIS = 8000;
const FIRST_RETRY_DELAY_MILLIS = 1000;
const MAX_RETRY_DELAY_MILLIS = 30_000;
const OPEN_READY_STATE = 1;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const TOO_MANY_SOCKETS_CLOSE_CODE = 4409;
const HTTP_SCHEME = /^http/;

interface LiveSocketOptions {
  network: Network;
  onEvent: (event: ServerEvent) => void;
  onOpen: () => void;
  onUnauthorized: () => void;
  token: string;
}

interface PendingAnswer {
  reject: (error: Error) => void;
  resolve: (acknowledgement: Acknowledgement) => void;
}

/**
 * A WebSocket that reconnects with backoff and matches messages with their acknowledgements.
 * A message without an answer drops the connection, so regular pings act as its heartbeat.
 */
export class LiveSocket {
  private failureCount = 0;
  private isAuthenticated = false;
  private readonly options: LiveSocketOptions;
  private readonly pendingAnswers = new Map<string, PendingAnswer>();
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: LiveSocketOptions) {
    this.options = options;
  }

  get isOpen(): boolean {
    // A closing socket discards messages, and its close event can come much later.
    return this.isAuthenticated && this.socket?.readyState === OPEN_READY_STATE;
  }

  /** Connects at once, unless a connection is open or being opened. */
  connect(): void {
    if (this.socket) {
      return;
    }
    const { network, token } = this.options;
    const socket = network.createSocket(
      `${network.serverUrl.replace(HTTP_SCHEME, "ws")}/live`,
      token
    );
    this.socket = socket;
    this.setTimer(() => this.reconnect(), ANSWER_TIMEOUT_MILLIS);
    socket.addEventListener(
      "message",
      ({ data }) => socket === this.socket && this.handleEvent(JSON.parse(data))
    );
    socket.addEventListener(
      "close",
      ({ code }) => socket === this.socket && this.handleClose(code)
    );
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    this.isAuthenticated = false;
    clearTimeout(this.timer);
    socket?.close();
    for (const [id, { reject }] of this.pendingAnswers) {
      reject(new Error(`The socket closed before the server acknowledged message id "${id}".`));
    }
    this.pendingAnswers.clear();
  }

  /** Requires `isOpen`. Rejects when the connection is lost before the acknowledgement. */
  send(message: ClientMessage): Promise<Acknowledgement> {
    const timeout = setTimeout(() => this.reconnect(), ANSWER_TIMEOUT_MILLIS);
    return new Promise<Acknowledgement>((resolve, reject) => {
      this.pendingAnswers.set(message.id, { reject, resolve });
      this.socket?.send(JSON.stringify(message));
    }).finally(() => {
      clearTimeout(timeout);
      this.pendingAnswers.delete(message.id);
    });
  }

  private handleEvent(event: ServerEvent): void {
    this.options.onEvent(event);
    // The server sends its first event only after it has accepted the token.
    if (!this.isAuthenticated && this.socket) {
      clearTimeout(this.timer);
      this.failureCount = 0;
      this.isAuthenticated = true;
      this.options.onOpen();
    }
    if (event.type === "ack" && event.id) {
      this.pendingAnswers.get(event.id)?.resolve(event);
    }
  }

  private handleClose(code: number | undefined): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.close();
      this.options.onUnauthorized();
    } else if (code === TOO_MANY_SOCKETS_CLOSE_CODE) {
      this.close();
    } else {
      this.reconnect();
    }
  }

  private reconnect(): void {
    this.close();
    const delayMillis = Math.min(
      MAX_RETRY_DELAY_MILLIS,
      FIRST_RETRY_DELAY_MILLIS * 2 ** this.failureCount
    );
    this.failureCount += 1;
    // The jitter keeps a whole fiesta from reconnecting in the same instant.
    this.setTimer(() => this.connect(), delayMillis * (0.5 + Math.random() / 2));
  }

  private setTimer(action: () => void, delayMillis: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMillis);
  }
}
