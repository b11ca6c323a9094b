import MapPin from 'lucide-react-native/icons/map-pin';

import type { ChurchProfile } from '@/api/generated/types.gen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { useUrlOpener } from '@/features/browser/presentation/hooks/useUrlOpener';
import { formatAddress } from '@/features/churches/domain/address';
import { useServices } from '@/services/ServicesContext';

import { buildMapsUrl } from '../../domain/contactUrls';

export function LocationGroup({ church }: { church: ChurchProfile }) {
  const { latitude, longitude } = church;
  const { MapView, config } = useServices();
  const { openExternally } = useUrlOpener();
  const openMaps = () => openExternally(buildMapsUrl(church, config.platform));

  return (
    <RowGroup heading="Find us">
      {MapView && latitude !== null && longitude !== null && (
        <Touchable label="Map of the church" pressedScale={1} onPress={openMaps}>
          <MapView latitude={latitude} longitude={longitude} />
        </Touchable>
      )}
      <Row
        icon={MapPin}
        tone="info"
        title={formatAddress(church)}
        subtitle="Open in maps"
        onPress={openMaps}
      />
    </RowGroup>
  );
}
