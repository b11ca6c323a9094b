import MapPin from 'lucide-react-native/icons/map-pin';

import type { ChurchSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconText } from '@/components/ui/IconText';
import { VStack } from '@/components/ui/Stack';

import { ChurchBanner } from './ChurchBanner';
import { formatAddress } from '../../domain/address';

export function ChurchIdentityCard({ church }: { church: ChurchSummary }) {
  return (
    <Card>
      <VStack gap="md">
        <ChurchBanner church={church} />
        <Divider />
        <IconText icon={MapPin} text={formatAddress(church)} />
      </VStack>
    </Card>
  );
}
