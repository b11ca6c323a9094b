import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { StaffPost } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { HStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount, formatNumber } from '@/utils/text';

import { usePushDelivery } from '../hooks/usePushDelivery';

const NOT_SENT = <IconText icon={BellOff} text="No notification was sent" />;

/** Renders nothing for a post with no push. It can hold a button, so keep it out of a pressable. */
export function PushDeliveryStatus({ post: listedPost }: { post: StaffPost }) {
  const { post, retry, isRetrying } = usePushDelivery(listedPost);
  const isOnline = useIsOnline();

  if (post.pushStatus === 'sent') return <PushReach post={post} />;
  if (post.status === 'draft' || post.status === 'scheduled') return null;
  if (post.pushStatus === 'none') return post.sendPush ? NOT_SENT : null;
  if (post.status === 'withdrawn') return NOT_SENT;
  if (post.pushStatus === 'queued') return <IconText icon={Clock} text="Sending notification…" />;
  return (
    <HStack gap="sm" justify="space-between" wraps>
      <IconText icon={CircleAlert} color="danger" text="Notification failed" />
      <Button
        label="Retry"
        spokenLabel={`Retry the notification for ${post.title}`}
        icon={RotateCw}
        variant="tinted"
        isCompact
        isBusy={isRetrying}
        isDisabled={!isOnline}
        onPress={retry}
      />
    </HStack>
  );
}

function PushReach({ post }: { post: StaffPost }) {
  const { pushDisplayedCount: reachedCount, pushRecipientCount: recipientCount } = post;
  if (recipientCount === 0) {
    return <IconText icon={BellOff} text="No phones had notifications on" />;
  }
  return (
    <IconText
      icon={BellRing}
      color={reachedCount >= recipientCount ? 'success' : 'textMuted'}
      text={`Reached ${formatNumber(reachedCount)} of ${formatCount(recipientCount, 'phone')}`}
    />
  );
}
