import { type Control, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { VStack } from '@/components/ui/Stack';
import { PostBody } from '@/features/posts/presentation/components/PostBody';

import type { PostFormValues } from '../../domain/postForm';
import { formatPostTitle } from '../../domain/postStatus';

// Apart from the body, so that typing a title does not parse the body again.
function PreviewTitle({ control }: { control: Control<PostFormValues> }) {
  const title = useWatch({ control, name: 'title' });
  return <AppText variant="screenTitle">{formatPostTitle({ title })}</AppText>;
}

export function PostPreview({ control }: { control: Control<PostFormValues> }) {
  const body = useWatch({ control, name: 'body' });
  return (
    <Card>
      <VStack gap="sm">
        <AppText variant="overline">What readers will see</AppText>
        <PreviewTitle control={control} />
        <PostBody body={body.trim()} />
      </VStack>
    </Card>
  );
}
