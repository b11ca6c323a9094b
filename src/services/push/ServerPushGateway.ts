import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { PushAcknowledgementSchema } from '@/api/generated/schemas.gen';
import { acknowledgePushes, listPushes } from '@/api/generated/sdk.gen';
import type { Push, PushReceivedMessage } from '@/api/generated/types.gen';
import { runSerially } from '@/utils/serialQueue';

import type {
  LiveConnection,
  LiveListener,
  Notifier,
  PushGateway,
  PushHandler,
} from '../notifications';
import { LiveSocket } from './LiveSocket';

// Disposable: deliveries belong to the device ID, and the next registration sends a new token.
const TOKEN_KEY = 'pushToken/1';
// Keeps a push from the socket behind the older ones that are being fetched.
const DELIVERY_QUEUE_KEY = 'pushDeliveries';
const PAGE_SIZE = PushAcknowledgementSchema.properties.ids.maxItems;

/** Keeps the phones that received one broadcast from calling the server in the same instant. */
function waitForJitter(maxJitterMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, Math.random() * maxJitterMs));
}

/** Receives pushes from Belfry's own server. It never asks Apple, Google or Expo for a token. */
export class ServerPushGateway implements PushGateway {
  private readonly handlers = new Set<PushHandler>();

  constructor(private readonly notifier: Pick<Notifier, 'getPermission'>) {}

  async register(deviceId: string): Promise<string | null> {
    if ((await this.notifier.getPermission()) !== 'granted') return null;

    const stored: { deviceId: string; token: string } | null = JSON.parse(
      (await AsyncStorage.getItem(TOKEN_KEY)) ?? 'null',
    );
    if (stored?.deviceId === deviceId) return stored.token;

    const token = randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, JSON.stringify({ deviceId, token }));
    return token;
  }

  onReceive(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  connect(deviceId: string, listener: LiveListener): LiveConnection {
    return new LiveSocket(deviceId, {
      onReady: () => {
        listener.onConnected();
        return this.receivePending();
      },
      onChurchChanged: ({ churchId, maxJitterMs }) =>
        void waitForJitter(maxJitterMs).then(() => listener.onChurchChanged(churchId)),
      // After a failure the push stays pending, and the next `receivePending` delivers it again.
      onPush: (message) => void this.receiveLivePush(message).catch(() => undefined),
    });
  }

  receivePending(): Promise<void> {
    return runSerially(DELIVERY_QUEUE_KEY, async () => {
      let pushes: Push[];
      do {
        pushes = (await listPushes()).data.items;
        if (pushes.length === 0) return;
        for (const push of pushes) await this.deliverPush(push);
        await acknowledgePushes({ body: { ids: pushes.map((push) => push.id) } });
      } while (pushes.length === PAGE_SIZE);
    });
  }

  private async receiveLivePush({ push, maxJitterMs }: PushReceivedMessage): Promise<void> {
    await runSerially(DELIVERY_QUEUE_KEY, () => this.deliverPush(push));
    await waitForJitter(maxJitterMs);
    await acknowledgePushes({ body: { ids: [push.id] } });
  }

  private async deliverPush(push: Push): Promise<void> {
    if (this.handlers.size === 0) throw new Error(`No handler is subscribed for key=${push.key}`);
    for (const handler of this.handlers) await handler(push);
  }
}
