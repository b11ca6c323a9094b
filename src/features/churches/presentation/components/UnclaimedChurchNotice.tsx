import { router } from 'expo-router';

import type { ReaderChurch } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

/** Renders nothing for a church that has staff, or in a custom-named app. */
export function UnclaimedChurchNotice({ church }: { church: ReaderChurch }) {
  const { appName, fixedChurchId } = useServices().config;
  if (church.hasStaff || fixedChurchId !== null) return null;

  return (
    <Notice message={`Nobody from this church is posting on ${appName} yet.`}>
      <Button
        label="Are you from this church?"
        variant="secondary"
        isCompact
        onPress={() => router.push(routes.requestChurch({ churchId: church.id }))}
      />
    </Notice>
  );
}
