import { buildApiUrl } from '@/api/client';
import type {
  ChurchChangedMessage,
  PushReceivedMessage,
  ReadyMessage,
} from '@/api/generated/types.gen';

import type { LiveConnection } from '../notifications';

const FIRST_BACKOFF_MS = 4000;
const MAX_BACKOFF_MS = 60_000;
const READY_TIMEOUT_MS = 20_000;
// A phone learns that its network dropped an idle connection only by writing to it.
const KEEPALIVE_INTERVAL_MS = 45_000;

type LiveMessage = ReadyMessage | ChurchChangedMessage | PushReceivedMessage;

interface LiveSocketHandlers {
  /** Fetches what was missed. A rejection counts as a failed connection attempt. */
  onReady(): Promise<void>;
  onChurchChanged(message: ChurchChangedMessage): void;
  onPush(message: PushReceivedMessage): void;
}

/** A connection to `/live` that reconnects with exponential backoff and full jitter. */
export class LiveSocket implements LiveConnection {
  private socket: WebSocket | null = null;
  /** The ready timeout, keepalive or backoff, whichever applies in the current state. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly deviceId: string,
    private readonly handlers: LiveSocketHandlers,
  ) {
    this.reconnect();
  }

  reconnect(): void {
    this.close();
    const socket = new WebSocket(buildApiUrl('/live').replace(/^http/, 'ws'));
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(socket), READY_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ deviceId: this.deviceId }));
    socket.onmessage = (event) => this.dispatchMessage(socket, JSON.parse(event.data));
    socket.onclose = () => this.scheduleReconnect(socket);
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private dispatchMessage(socket: WebSocket, message: LiveMessage): void {
    switch (message.type) {
      case 'ready':
        this.scheduleKeepalive(socket);
        this.handlers.onReady().then(
          () => (this.failureCount = 0),
          () => this.scheduleReconnect(socket),
        );
        break;
      case 'churchChanged':
        this.handlers.onChurchChanged(message);
        break;
      case 'push':
        this.handlers.onPush(message);
        break;
    }
  }

  private scheduleKeepalive(socket: WebSocket): void {
    this.setTimer(() => {
      socket.send('{}');
      this.scheduleKeepalive(socket);
    }, KEEPALIVE_INTERVAL_MS);
  }

  private scheduleReconnect(failedSocket: WebSocket): void {
    if (failedSocket !== this.socket) return;
    this.close();
    const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    this.setTimer(() => this.reconnect(), Math.random() * backoffMs);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
