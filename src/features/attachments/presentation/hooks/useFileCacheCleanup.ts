export function useFileCacheCleanup(): void {}
