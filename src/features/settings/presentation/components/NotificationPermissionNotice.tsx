import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/features/notifications/presentation/hooks/useNotificationPermission';
import { useServices } from '@/services/ServicesContext';

/** Says how to allow notifications. Renders nothing once they are allowed. */
export function NotificationPermissionNotice() {
  const { config, externalApps } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are turned off"
        message={`To turn them on, open your phone’s settings, tap Notifications, and allow them for ${config.appName}.`}
      >
        <Button
          label="Open phone settings"
          variant="secondary"
          isCompact
          onPress={externalApps.openSystemSettings}
        />
      </Notice>
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice icon={Bell} message="Your phone needs your permission before it shows notifications.">
        <Button
          label="Allow notifications"
          variant="secondary"
          isCompact
          onPress={requestPermission}
        />
      </Notice>
    );
  }
  return null;
}
