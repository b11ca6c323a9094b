import { buildApiUrl } from '@/api/client';

export function buildFeedUrl(churchId: string): string {
  return buildApiUrl(`/churches/${churchId}/calendar.ics`);
}

/** A calendar app subscribes to a `webcal:` address; it would import an `https:` one only once. */
export function buildSubscriptionUrl(churchId: string): string {
  return buildFeedUrl(churchId).replace(/^https?:/, 'webcal:');
}
