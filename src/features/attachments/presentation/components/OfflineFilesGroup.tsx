export function OfflineFilesGroup() {
  return null;
}
