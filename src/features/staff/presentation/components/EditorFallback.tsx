import FileX from 'lucide-react-native/icons/file-x';
import type { ComponentProps } from 'react';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/navigation/goBack';

interface EditorFallbackProps extends Pick<ComponentProps<typeof QueryFallback>, 'query'> {
  itemName: 'post' | 'event';
}

/** The states of an editor whose item has not loaded, or no longer exists. */
export function EditorFallback({ query, itemName }: EditorFallbackProps) {
  if (!hasErrorCode(query.error, 'not_found')) {
    return <QueryFallback query={query} skeleton={<Skeleton cardCount={2} lineCount={3} />} />;
  }
  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={`This ${itemName} has been deleted`}
      message="Someone on your staff may have removed it."
    >
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </EmptyState>
  );
}
