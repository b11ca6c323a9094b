import Globe from 'lucide-react-native/icons/globe';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { BrowserViewProps } from '@/services/browsing';

/** Makes no request: most sites refuse to load in a frame, and tests must stay on this machine. */
export function PreviewBrowserView({ initialUrl, onLoadProgress, onError }: BrowserViewProps) {
  useEffect(() => (navigator.onLine ? onLoadProgress(1) : onError()), [onLoadProgress, onError]);
  return (
    <EmptyState
      icon={Globe}
      tone="neutral"
      title="A phone shows the page here"
      message={initialUrl}
    />
  );
}
