import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useId } from 'react';

import { hasErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { openPostEdit } from '../../data/postEdit.repository';
import { PostEditor } from '../components/PostEditor';
import { useEditOwner } from '../hooks/useEditOwner';

export function PostEditorScreen() {
  const { postId } = useLocalSearchParams<{ postId?: string }>();
  const { timeZone } = useStaffChurch();
  const owner = useEditOwner();
  // The result seeds the form, so each mounted screen has its own, and never refetches it.
  const query = useQuery({
    queryKey: ['postEdit', useId()],
    queryFn: () => openPostEdit(owner, postId, timeZone),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnReconnect: true,
  });
  const header = <DetailHeader title={postId ? 'Edit post' : 'New post'} isClose />;

  if (query.data) return <PostEditor opened={query.data} header={header} />;
  return (
    <ScrollScreen header={header}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title="This post has been deleted"
          message="Go back to see your other posts."
        />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton cardCount={2} lineCount={3} />} />
      )}
    </ScrollScreen>
  );
}
