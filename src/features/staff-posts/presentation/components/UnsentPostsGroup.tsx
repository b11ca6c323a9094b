import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { routes } from '@/navigation/routes';

import type { UnsentPost } from '../../domain/postEdit';
import { formatPostTitle } from '../../domain/postStatus';

export function UnsentPostsGroup({ unsentPosts }: { unsentPosts: UnsentPost[] }) {
  if (unsentPosts.length === 0) return null;
  return (
    <RowGroup heading="Carry on writing">
      {unsentPosts.map(({ edit, values }) => (
        <Row
          key={edit.postId}
          icon={PencilLine}
          tone="warning"
          title={formatPostTitle(values)}
          subtitle={edit.basePost ? 'Changes only on this phone' : 'Only on this phone'}
          onPress={() => router.push(routes.editPost(edit.churchId, edit.postId))}
        />
      ))}
    </RowGroup>
  );
}
