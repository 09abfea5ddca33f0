import type { ClientFrame, MessageResponse, ServerEvent } from "@/lib/generated/types.gen";
import { zClientFrame } from "@/lib/generated/zod.gen";
import { buildMessage, STUDENT } from "@/tests/support/builders";

const LATENCY_MS = 10;

/** Replaces the global `WebSocket` and answers as the server does. */
export class FakeSocketServer {
  readonly frames: ClientFrame[] = [];
  /** By client id, in the order of arrival. */
  readonly messages = new Map<string, MessageResponse>();
  connectionCount = 0;
  /** Which direction loses its frames while the socket stays open. */
  frameLoss: "none" | "both" | "responses" = "none";
  private deliver: (data: string) => void = () => undefined;

  constructor() {
    const createSocket = () => this.acceptConnection();
    Object.assign(globalThis, { WebSocket: Object.assign(jest.fn(createSocket), { OPEN: 1 }) });
  }

  emitEvent(event: ServerEvent): void {
    if (this.frameLoss === "none") setTimeout(this.deliver, LATENCY_MS, JSON.stringify(event));
  }

  private acceptConnection() {
    const socket = {
      readyState: 1,
      onopen: null as (() => void) | null,
      onmessage: null as ((message: { data: string }) => void) | null,
      send: (text: string) => this.handleFrame(zClientFrame.parse(JSON.parse(text))),
      close: () => (socket.readyState = 3),
    };
    this.connectionCount += 1;
    this.deliver = (data) => socket.onmessage?.({ data });
    setTimeout(() => socket.onopen?.(), LATENCY_MS);
    return socket;
  }

  private handleFrame(frame: ClientFrame): void {
    if (this.frameLoss === "both") return;
    this.frames.push(frame);
    if (frame.type === "auth") this.emitEvent({ type: "authenticated" });
    if (frame.type === "ping") this.emitEvent({ type: "pong" });
    if (frame.type !== "message") return;
    const { clientId, body, mediaId } = frame;
    const message =
      this.messages.get(clientId) ??
      buildMessage({
        id: `sent-${this.messages.size}`,
        authorId: STUDENT.id,
        clientId,
        body,
        mediaId,
      });
    this.messages.set(clientId, message);
    this.emitEvent({ type: "ack", clientId, message });
  }
}
