import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash-2';

import type { ChurchSummary } from '@/api/generated/types.gen';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';

interface ChurchOptionsSheetProps {
  church: ChurchSummary;
  onUnfollow: () => void;
  onClose: () => void;
}

export function ChurchOptionsSheet({ church, onUnfollow, onClose }: ChurchOptionsSheetProps) {
  const isOnline = useIsOnline();
  return (
    <Sheet title={church.name} onClose={onClose}>
      <OfflineBanner detail="Changes need a connection." />
      <RowGroup>
        {church.status === 'active' && (
          <Row
            icon={ListChecks}
            title="Choose your lists"
            isDisabled={!isOnline}
            onPress={() => {
              onClose();
              router.push(routes.listChoices(church.id));
            }}
          />
        )}
        <Row
          icon={Trash}
          tone="danger"
          title="Unfollow this church"
          isDisabled={!isOnline}
          onPress={() => {
            onClose();
            onUnfollow();
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
