import { router } from 'expo-router';

/** A screen that a link opened has no history; it then leads to the launch screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
