import { useLocalSearchParams } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { DetailHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';
import { findCountryCode } from '@/features/churches/domain/countries';
import { ChurchIdentityCard } from '@/features/churches/presentation/components/ChurchIdentityCard';
import { ChurchQueryFallback } from '@/features/churches/presentation/components/ChurchQueryFallback';
import { FixedChurchGuard } from '@/features/churches/presentation/components/FixedChurchGuard';
import { useChurchQuery } from '@/features/churches/presentation/hooks/useChurchQuery';
import { useServices } from '@/services/ServicesContext';

import { ChurchRequestForm } from '../components/ChurchRequestForm';

export function RequestChurchScreen() {
  const { churchId, churchName = '' } = useLocalSearchParams<{
    churchId?: string;
    churchName?: string;
  }>();
  return (
    <FixedChurchGuard>
      {churchId ? (
        <ListedChurchRequest churchId={churchId} />
      ) : (
        <NewChurchRequest churchName={churchName} />
      )}
    </FixedChurchGuard>
  );
}

function NewChurchRequest({ churchName }: { churchName: string }) {
  const { config, getRegionCode } = useServices();
  return (
    <ChurchRequestForm
      header={<DetailHeader title="Request a church" />}
      initialValues={{ churchName, town: '', country: findCountryCode(getRegionCode()) ?? '' }}
    >
      <AppText>{`Tell us about your church, and we’ll see about adding it to ${config.appName}.`}</AppText>
    </ChurchRequestForm>
  );
}

function ListedChurchRequest({ churchId }: { churchId: string }) {
  const query = useChurchQuery(churchId);
  const church = query.data;
  const header = <DetailHeader title="Manage this church" />;

  if (!church) {
    return (
      <ScrollScreen header={header}>
        <ChurchQueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <ChurchRequestForm
      header={header}
      churchId={churchId}
      initialValues={{ churchName: church.name, town: church.town, country: church.country }}
    >
      <ChurchIdentityCard church={church} />
      <AppText>
        If you work or volunteer here, we can set you up to post the church’s news and events.
      </AppText>
    </ChurchRequestForm>
  );
}
