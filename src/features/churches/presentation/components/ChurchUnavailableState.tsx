import Church from 'lucide-react-native/icons/church';
import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function ChurchUnavailableState({ children }: PropsWithChildren) {
  return (
    <EmptyState
      icon={Church}
      tone="neutral"
      title="This church is no longer available"
      message="Its news and calendar can’t be shown here any more."
    >
      {children}
    </EmptyState>
  );
}
