import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import type { StaffCustomAppRequest } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';
import { formatInstant } from '@/utils/dates';

export function RequestStatusNotice({ request }: { request: StaffCustomAppRequest }) {
  if (request.status === 'approved') {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title="Your app is approved"
        message={`We’ll write to ${request.email} about its icon and its listing in the app stores.`}
      />
    );
  }
  const sentDate = formatInstant(request.createdAt, 'longDate');
  return (
    <Notice
      icon={Clock}
      title="We have your request"
      message={`It was sent on ${sentDate}. We’ll reply to ${request.email}.`}
    />
  );
}
