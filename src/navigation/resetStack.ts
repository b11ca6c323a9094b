import { type Href, router } from 'expo-router';

/** Makes `href` the only screen of the history. */
export function resetStack(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
