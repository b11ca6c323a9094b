import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  return (
    <ScrollScreen header={<DetailHeader title="" />}>
      <EmptyState
        icon={Signpost}
        tone="neutral"
        title="We can’t find that page"
        message="The link may be old, or part of it may be missing."
      >
        <Button label="Go to the start" isCompact onPress={() => router.replace('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
