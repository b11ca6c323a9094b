import { askConfirmation } from '@/store/dialog';
import { formatWallClock } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { fetchRecipientCount } from '../data/staffPost.repository';
import type { PostFormValues } from '../domain/postForm';

/** Asks before a save that queues a push, and says how many phones it goes to. */
export async function confirmPush(churchId: string, values: PostFormValues): Promise<boolean> {
  const recipientCount = await fetchRecipientCount(churchId, values.listIds);
  const isScheduled = values.status === 'scheduled';
  const verb = isScheduled ? 'Schedule' : 'Publish';
  if (recipientCount === 0) {
    return askConfirmation({
      title: `${verb} this post?`,
      message: 'No phones have notifications turned on for these lists yet.',
      confirmLabel: `${verb} anyway`,
      cancelLabel: 'Not yet',
    });
  }

  const date = formatWallClock(values.publishAt, 'longDate');
  const timing = isScheduled
    ? `It goes out on ${date} at ${formatWallClock(values.publishAt, 'time')}.`
    : 'It can’t be taken back once it is sent.';
  return askConfirmation({
    title: `Notify ${formatCount(recipientCount, 'phone')}?`,
    message: `The notification will say “${values.pushText || values.title}”. ${timing}`,
    confirmLabel: `${verb} and notify`,
    cancelLabel: 'Not yet',
  });
}
