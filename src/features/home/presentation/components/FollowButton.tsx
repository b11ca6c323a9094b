import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';

/** For a church that a link or the staff dashboard opened, and that the device does not follow. */
export function FollowButton({ churchId }: { churchId: string }) {
  const isOnline = useIsOnline();
  return (
    <Button
      label="Follow this church"
      icon={Plus}
      variant="tinted"
      isCompact
      isDisabled={!isOnline}
      onPress={() => router.push(routes.listChoices(churchId))}
    />
  );
}
