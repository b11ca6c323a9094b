import Link from 'lucide-react-native/icons/link';

import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatHostName } from '@/features/browser/domain/urls';
import { useUrlOpener } from '@/features/browser/presentation/hooks/useUrlOpener';
import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';
import { useChurchHome } from '@/features/home/presentation/hooks/useChurchHome';

export function LinksScreen() {
  const links = useChurchHome().cache?.links ?? [];
  const { openLink } = useUrlOpener();

  return (
    <HomeTabList>
      {links.length === 0 ? (
        <EmptyState
          icon={Link}
          title="No links yet"
          message="When the church adds links, such as its livestream or online giving, they will appear here."
        />
      ) : (
        <RowGroup heading="Useful links">
          {links.map(({ id, title, url }) => (
            <Row
              key={id}
              icon={Link}
              title={title}
              subtitle={formatHostName(url)}
              onPress={() => openLink(url, title)}
            />
          ))}
        </RowGroup>
      )}
    </HomeTabList>
  );
}
