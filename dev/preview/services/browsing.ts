import type { BrowsingServices } from '@/services/browsing';

export const previewBrowsingServices: BrowsingServices = {};
