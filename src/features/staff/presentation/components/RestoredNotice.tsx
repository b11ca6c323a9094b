import { Notice } from '@/components/ui/Notice';

/** Tells the user that an editor opened with unsaved changes from an earlier visit. */
export function RestoredNotice() {
  return <Notice tone="success" message="We kept what you were writing, so you can carry on." />;
}
