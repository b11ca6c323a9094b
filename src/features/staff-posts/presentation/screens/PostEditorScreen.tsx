import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId } from 'react';

import { DetailHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';
import { EditorFallback } from '@/features/staff/presentation/components/EditorFallback';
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
      <EditorFallback query={query} itemName="post" />
    </ScrollScreen>
  );
}
