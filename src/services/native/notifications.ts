import type { NotificationServices } from '../notifications';
import { createNativeNotifier } from './notifier';
import { ServerPushGateway } from '../push/ServerPushGateway';

const notifier = createNativeNotifier();

export const nativeNotificationServices: NotificationServices = {
  notifier,
  pushGateway: new ServerPushGateway(notifier),
};
