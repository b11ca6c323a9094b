import { useQuery } from '@tanstack/react-query';
import LinkIcon from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ReaderLink } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/ui/EmptyState';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatHostName } from '@/features/browser/domain/urls';
import { CollectionPage } from '@/features/staff/presentation/components/CollectionPage';
import { useMoveItem } from '@/features/staff/presentation/hooks/useMoveItem';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { buildStaffLinksQuery, updateLink } from '../../data/link.repository';
import { LinkSheet } from '../components/LinkSheet';

export function LinksEditorScreen() {
  const { id: churchId } = useStaffChurch();
  const linksQuery = buildStaffLinksQuery(churchId);
  const query = useQuery(linksQuery);
  const moveLink = useMoveItem(linksQuery.queryKey, ({ id, index }) =>
    updateLink(churchId, id, { sortOrder: index }),
  );
  const [sheet, setSheet] = useState<{ link?: ReaderLink } | null>(null);

  return (
    <>
      <CollectionPage
        title="Links"
        query={query}
        addButton={{ label: 'Add a link', icon: Plus, onPress: () => setSheet({}) }}
      >
        {(links) =>
          links.length === 0 ? (
            <EmptyState
              icon={LinkIcon}
              title="No links yet"
              message="Add your website, online giving, a live stream or the hall booking form."
            />
          ) : (
            <RowGroup heading="On your Links tab" footnote="Tap a link to change or delete it.">
              {links.map((link, index) => (
                <Row
                  key={link.id}
                  icon={LinkIcon}
                  tone="link"
                  title={link.title}
                  subtitle={formatHostName(link.url)}
                  spokenLabel={`Edit ${link.title}`}
                  onPress={() => setSheet({ link })}
                  actions={
                    <MoveButtons
                      name={link.title}
                      index={index}
                      itemCount={links.length}
                      onMove={(newIndex) => moveLink({ id: link.id, index: newIndex })}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </CollectionPage>
      {sheet && <LinkSheet link={sheet.link} onClose={() => setSheet(null)} />}
    </>
  );
}
