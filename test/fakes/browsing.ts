import type { BrowsingServices } from '@/services/browsing';

export function createFakeBrowsingServices() {
  return {} satisfies BrowsingServices;
}
