import { getBackoffDelayMs } from "@/lib/domain/backoff";
import { parseJson } from "@/lib/domain/json";
import type { ClientFrame, ServerEvent } from "@/lib/generated/types.gen";
import { zServerEvent } from "@/lib/generated/zod.gen";

const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface SocketSession {
  token: string;
  onEvent: (event: ServerEvent) => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
}

/** Keeps one authenticated socket open, with a heartbeat and reconnection. */
export class SocketClient {
  private socket: WebSocket | null = null;
  /** The one scheduled step: a ping, a response timeout or a reconnection. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly url: string) {}

  connect(session: SocketSession): void {
    this.disconnect();
    const socket = new WebSocket(this.url);
    this.socket = socket;
    this.expectResponse(session);
    socket.onopen = () => this.sendFrame({ type: "auth", token: session.token });
    socket.onmessage = (message) => this.handleMessage(session, String(message.data));
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) session.onUnauthorized();
      this.scheduleReconnection(session);
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    // React Native keeps firing events after `close()`.
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** Drops `frame` if the socket is not open. A caller that needs delivery waits for an `ack`. */
  sendFrame(frame: ClientFrame): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  private handleMessage(session: SocketSession, text: string): void {
    this.failureCount = 0;
    this.scheduleStep(PING_INTERVAL_MS, () => {
      this.expectResponse(session);
      this.sendFrame({ type: "ping" });
    });
    // An event type that a newer server added is ignored.
    const event = parseJson(text, zServerEvent);
    if (event) session.onEvent(event);
  }

  /** Android reports a dead socket as open, so silence is the only sign of one. */
  private expectResponse(session: SocketSession): void {
    this.scheduleStep(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnection(session));
  }

  private scheduleReconnection(session: SocketSession): void {
    this.disconnect();
    this.failureCount += 1;
    // The jitter spreads the reconnections that follow a server restart.
    const delayMs = getBackoffDelayMs(this.failureCount) * (0.5 + Math.random() / 2);
    this.scheduleStep(delayMs, () => this.connect(session));
    session.onDisconnect();
  }

  private scheduleStep(delayMs: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
