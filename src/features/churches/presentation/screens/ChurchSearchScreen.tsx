import Search from 'lucide-react-native/icons/search';

import { EmptyState } from '@/components/ui/EmptyState';

import { ChurchSearch } from '../components/ChurchSearch';
import { FixedChurchGuard } from '../components/FixedChurchGuard';

export function ChurchSearchScreen() {
  return (
    <FixedChurchGuard>
      <ChurchSearch
        overline="Directory"
        hasBackButton
        introduction={
          <EmptyState
            icon={Search}
            title="Which church would you like to follow?"
            message="Type its name, or the town, suburb or postcode where it is."
          />
        }
      />
    </FixedChurchGuard>
  );
}
