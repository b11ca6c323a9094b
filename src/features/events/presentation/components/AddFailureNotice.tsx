import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/services/ServicesContext';

import type { AddFailure } from '../hooks/useAddToCalendar';

export function AddFailureNotice({ failure }: { failure: AddFailure }) {
  const { config, externalApps } = useServices();
  const message = {
    permissionDenied: `${config.appName} needs your permission to add this. Allow Calendar in your phone’s settings, then try again.`,
    noWritableCalendar:
      'This phone has no calendar to add to. Open your calendar app and set it up, then try again.',
    error: 'We couldn’t add this to your calendar. Please try again.',
  }[failure];
  useAnnouncement(message);
  return (
    <Notice tone="warning" message={message}>
      {failure === 'permissionDenied' && (
        <Button
          label="Open phone settings"
          variant="secondary"
          isCompact
          onPress={() => externalApps.openSystemSettings()}
        />
      )}
    </Notice>
  );
}
