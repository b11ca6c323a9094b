import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';

import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useReaderPost } from '@/features/posts/presentation/hooks/useReaderPost';

import { AttachmentViewer } from '../components/AttachmentViewer';

type RouteParams = Record<'churchId' | 'postId' | 'attachmentId', string>;

export function AttachmentViewerScreen() {
  const { churchId, postId, attachmentId } = useLocalSearchParams<RouteParams>();
  const { post, isUnavailable, query } = useReaderPost(churchId, postId);
  const attachment = post?.attachments.find(({ id }) => id === attachmentId);
  if (attachment) return <AttachmentViewer churchId={churchId} attachment={attachment} />;

  return (
    <ScrollScreen header={<DetailHeader title="" isClose />}>
      {post || isUnavailable ? (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title="This file is no longer available"
          message="The church has taken it down, or it is in a list that you don’t follow."
        />
      ) : (
        <QueryFallback query={query} skeleton={<Spinner label="Loading" />} />
      )}
    </ScrollScreen>
  );
}
