import type { BrowsingServices } from '../browsing';

export const nativeBrowsingServices: BrowsingServices = {};
