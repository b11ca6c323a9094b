import type { Platform } from '@/api/generated/types.gen';

type UrlTarget = 'inAppBrowser' | 'externalApp';

/** Returns what should open `url`, or null if its scheme is not allowed. */
export function getUrlTarget(url: string, platform: Platform): UrlTarget | null {
  if (/^https:\/\//i.test(url)) {
    // Android's WebView cannot display a PDF.
    const isAndroidPdf = platform === 'android' && /^[^?#]*\.pdf([?#]|$)/i.test(url);
    return isAndroidPdf ? 'externalApp' : 'inAppBrowser';
  }
  // Both platforms block an app's cleartext requests, so http:// needs the phone's own browser.
  return /^(http:\/\/|mailto:|tel:)/i.test(url) ? 'externalApp' : null;
}

/** Returns the host name of `url` with no `www.`, or `url` itself if it cannot be parsed. */
export function formatHostName(url: string): string {
  try {
    return new URL(url).hostname.replace(/^www\./, '');
  } catch {
    return url;
  }
}
