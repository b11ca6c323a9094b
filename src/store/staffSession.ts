import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { create } from 'zustand';

import type { SignInResult, StaffAccount } from '@/api/generated/types.gen';
import { queryClient, STAFF_QUERY_KEY } from '@/api/queryClient';
import type { SecureStorage } from '@/services/types';

const TOKEN_KEY = 'staffToken';
// The account is too large for secure storage. The copy lets staff screens open offline.
const ACCOUNT_KEY = 'staffAccount';
const LAST_CHURCH_KEY = 'lastStaffChurchId';

interface StaffSessionState {
  session: SignInResult | null;
  /** True if the server, and not the user, ended the last session. */
  hasExpired: boolean;
  /** The church whose staff screens were opened last. */
  lastChurchId: string | null;
}

export const useStaffSessionStore = create<StaffSessionState>(() => ({
  session: null,
  hasExpired: false,
  lastChurchId: null,
}));

/** The stored account is disposable: one that cannot be parsed only requires a new sign-in. */
function parseSession(token: string, accountJson: string): SignInResult | null {
  try {
    return { token, staffUser: JSON.parse(accountJson) };
  } catch {
    return null;
  }
}

export async function loadStaffSession(secureStorage: SecureStorage): Promise<void> {
  const [token, accountJson, lastChurchId] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(ACCOUNT_KEY),
    AsyncStorage.getItem(LAST_CHURCH_KEY),
  ]);
  const session = token && accountJson ? parseSession(token, accountJson) : null;
  useStaffSessionStore.setState({ session, hasExpired: false, lastChurchId });
}

export async function saveStaffSession(
  secureStorage: SecureStorage,
  session: SignInResult,
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(session.staffUser));
  useStaffSessionStore.setState({ session, hasExpired: false });
}

/** Ignores a late response: one whose `staffUser` is no longer signed in. */
export async function saveStaffAccount(staffUser: StaffAccount): Promise<void> {
  const { session } = useStaffSessionStore.getState();
  if (session?.staffUser.id !== staffUser.id) return;
  useStaffSessionStore.setState({ session: { ...session, staffUser } });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(staffUser));
}

export async function saveLastChurchId(lastChurchId: string): Promise<void> {
  useStaffSessionStore.setState({ lastChurchId });
  await AsyncStorage.setItem(LAST_CHURCH_KEY, lastChurchId);
}

/** Also removes the data and images that the session loaded. Unsent drafts stay. */
export async function clearStaffSession(
  secureStorage: SecureStorage,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  useStaffSessionStore.setState({ session: null, hasExpired });
  queryClient.removeQueries({ queryKey: [STAFF_QUERY_KEY] });
  await Promise.all([
    secureStorage.removeItem(TOKEN_KEY),
    AsyncStorage.removeItem(ACCOUNT_KEY),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
