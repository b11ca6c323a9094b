import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DetailHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';
import { ChurchQueryFallback } from '@/features/churches/presentation/components/ChurchQueryFallback';
import { FixedChurchGuard } from '@/features/churches/presentation/components/FixedChurchGuard';
import { FixedChurchHeader } from '@/features/churches/presentation/components/FixedChurchHeader';
import { useChurchQuery } from '@/features/churches/presentation/hooks/useChurchQuery';
import { goBack } from '@/navigation/goBack';
import { resetStack } from '@/navigation/resetStack';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { ListChoicesForm } from '../components/ListChoicesForm';
import { useFollow } from '../hooks/useFollows';

export function ListChoicesScreen() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  return (
    <FixedChurchGuard churchId={churchId}>
      <ListChoices churchId={churchId} />
    </FixedChurchGuard>
  );
}

function ListChoices({ churchId }: { churchId: string }) {
  const { fixedChurchId } = useServices().config;
  const query = useChurchQuery(churchId);
  // Read once, since joining a private list creates the follow while this screen is open.
  const [isNewFollower] = useState(useFollow(churchId) === undefined);
  const header =
    isNewFollower && fixedChurchId !== null ? (
      <FixedChurchHeader />
    ) : (
      <DetailHeader title="Choose your lists" />
    );

  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <ChurchQueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <ListChoicesForm
      church={query.data}
      header={header}
      onSaved={isNewFollower ? () => resetStack(routes.churchHome(churchId)) : goBack}
    />
  );
}
