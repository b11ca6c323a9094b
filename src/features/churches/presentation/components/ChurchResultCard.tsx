import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { ChurchSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { routes } from '@/navigation/routes';

import { ChurchLogo } from './ChurchLogo';
import { formatAddress } from '../../domain/address';

export function ChurchResultCard({ church }: { church: ChurchSummary }) {
  return (
    <Card isFlush>
      <Row
        title={church.name}
        subtitle={formatAddress(church)}
        leading={<ChurchLogo logoUrl={church.logoUrl} />}
        trailing={<Icon icon={ChevronRight} />}
        onPress={() => router.push(routes.churchPreview(church.id))}
      />
    </Card>
  );
}
