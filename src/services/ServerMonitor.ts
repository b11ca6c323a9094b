import axios from 'axios';

// Longer than an API request's timeout, so a link that can serve requests never counts as offline.
const CHECK_TIMEOUT_MS = 30_000;
const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 30_000;

/**
 * Reports whether `healthUrl` responds. It checks on a new network and on demand, one request at a
 * time, and polls only while the server is unreachable.
 */
export class ServerMonitor {
  /** Null with no network; undefined before the first report and after `stop`. */
  private networkType: string | null | undefined;
  private pendingCheck: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly healthUrl: string,
    private readonly listener: (isOnline: boolean) => void,
  ) {}

  /** A new network counts as online at once, so that requests do not wait for its check. */
  setNetwork(networkType: string | null): void {
    if (networkType === this.networkType) return;
    this.stop();
    this.networkType = networkType;
    this.listener(networkType !== null);
    this.checkServer();
  }

  checkServer(): void {
    if (!this.networkType || this.pendingCheck) return;
    clearTimeout(this.retryTimer);
    this.pendingCheck = new AbortController();
    const { signal } = this.pendingCheck;
    void axios
      .head(this.healthUrl, { signal, timeout: CHECK_TIMEOUT_MS })
      .then(
        ({ status }) => status === 204,
        () => false,
      )
      .then((isReachable) => {
        if (!signal.aborted) this.reportResult(isReachable);
      });
  }

  stop(): void {
    this.pendingCheck?.abort();
    clearTimeout(this.retryTimer);
    this.networkType = undefined;
    this.pendingCheck = null;
    this.failureCount = 0;
  }

  private reportResult(isReachable: boolean): void {
    this.pendingCheck = null;
    if (!isReachable) {
      const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
      this.retryTimer = setTimeout(() => this.checkServer(), backoffMs);
    }
    this.failureCount = isReachable ? 0 : this.failureCount + 1;
    this.listener(isReachable);
  }
}
