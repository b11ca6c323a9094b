export function StaffActionButton(_props: { churchId: string }) {
  return null;
}
