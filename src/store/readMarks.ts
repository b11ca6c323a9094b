import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { buildPersistOptions } from './persistence';

// Keeps the stored value far below Android's 2 MB row limit.
const MAX_READ_MARKS = 5000;

interface ReadMarks {
  /** In the order in which the posts were read. */
  readAtByPostId: Record<string, string>;
}

export const useReadMarksStore = create<ReadMarks>()(
  persist(() => ({ readAtByPostId: {} }), buildPersistOptions('readMarks', 1)),
);

export function markPostRead(postId: string): void {
  const { readAtByPostId } = useReadMarksStore.getState();
  if (postId in readAtByPostId) return;

  const entries = Object.entries({ ...readAtByPostId, [postId]: new Date().toISOString() });
  useReadMarksStore.setState({
    readAtByPostId: Object.fromEntries(entries.slice(-MAX_READ_MARKS)),
  });
}
