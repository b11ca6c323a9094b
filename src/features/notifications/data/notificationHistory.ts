// The system's identifier replaces a notification but alerts again, so the app keeps its own record.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns/subDays';

import { runSerially } from '@/utils/serialQueue';

// The last segment is the format version. A new shape needs a migration from this key.
const HISTORY_KEY = 'notificationHistory/1';
// Longer than the server redelivers a push.
const RETENTION_DAYS = 7;

interface HistoryEntry {
  /** When the notification was shown, or is scheduled to fire. */
  dueAt: string;
  /** Identifies the scheduled wording, so that an edit replaces it. Null once shown by the app. */
  scheduledContent: string | null;
}

/** By notification key. */
type NotificationHistory = Map<string, HistoryEntry>;

/** An unreadable history risks one duplicate; refusing to go on would lose every later alert. */
async function loadHistory(): Promise<NotificationHistory> {
  try {
    return new Map(JSON.parse((await AsyncStorage.getItem(HISTORY_KEY)) ?? '[]'));
  } catch {
    return new Map();
  }
}

/** A full disk must not fail a shown push: left unacknowledged, it would alert on every fetch. */
async function saveHistory(history: NotificationHistory): Promise<void> {
  const cutoff = subDays(new Date(), RETENTION_DAYS);
  const entries = [...history].filter(([, { dueAt }]) => new Date(dueAt) > cutoff);
  await AsyncStorage.setItem(HISTORY_KEY, JSON.stringify(entries)).catch(() => undefined);
}

/** Runs `update` with exclusive access to the history, and saves its changes even if it fails. */
export function updateHistory(
  update: (history: NotificationHistory) => Promise<void>,
): Promise<void> {
  return runSerially(HISTORY_KEY, async () => {
    const history = await loadHistory();
    await update(history).finally(() => saveHistory(history));
  });
}

export function deleteHistory(): Promise<void> {
  return updateHistory(async (history) => history.clear());
}
