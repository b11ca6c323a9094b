import Shield from 'lucide-react-native/icons/shield';

import { SectionHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';

import { useStaffChurch } from '../hooks/useStaffChurch';

export function DashboardScreen() {
  const church = useStaffChurch();
  return (
    <ScrollScreen
      header={<SectionHeader icon={Shield} overline="Staff" title={church.name} hasBackButton />}
    />
  );
}
