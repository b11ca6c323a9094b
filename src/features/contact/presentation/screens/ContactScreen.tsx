import { VStack } from '@/components/ui/Stack';
import { ServiceTimesGroup } from '@/features/churches/presentation/components/ServiceTimesGroup';
import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';
import { useChurchHome } from '@/features/home/presentation/hooks/useChurchHome';

import { ContactMethodsGroup } from '../components/ContactMethodsGroup';
import { LocationGroup } from '../components/LocationGroup';

export function ContactScreen() {
  const church = useChurchHome().cache?.church;
  return (
    <HomeTabList>
      {church && (
        <VStack gap="xxl">
          <ContactMethodsGroup church={church} />
          <LocationGroup church={church} />
          <ServiceTimesGroup serviceTimes={church.serviceTimes} />
        </VStack>
      )}
    </HomeTabList>
  );
}
