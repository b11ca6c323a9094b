export type BrowsingServices = object;
