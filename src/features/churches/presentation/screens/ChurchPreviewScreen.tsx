import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailHeader } from '@/components/ui/Headers';
import { IconText } from '@/components/ui/IconText';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';

import { formatAddress } from '../../domain/address';
import { ChurchBanner } from '../components/ChurchBanner';
import { useChurchQuery } from '../hooks/useChurchQuery';

export function ChurchPreviewScreen() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const isOnline = useIsOnline();
  const query = useChurchQuery(churchId);
  const church = query.data;
  const header = <DetailHeader title="About this church" />;

  if (!church) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Follow"
          isDisabled={!isOnline}
          onPress={() => router.push(routes.listChoices(churchId))}
        />
      }
    >
      <OfflineBanner detail="Following needs a connection." />
      <Card>
        <VStack gap="md">
          <ChurchBanner church={church} />
          <IconText icon={MapPin} text={formatAddress(church)} />
        </VStack>
      </Card>
      <RowGroup heading="What you can follow">
        {church.lists
          .filter((list) => list.visibility === 'public')
          .map((list) => (
            <Row key={list.id} icon={Newspaper} title={list.name} subtitle={list.description} />
          ))}
      </RowGroup>
    </ScrollScreen>
  );
}
