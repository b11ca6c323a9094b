import { useQuery } from '@tanstack/react-query';

import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { buildProfileQuery } from '../../data/profile.repository';
import { ProfileForm } from '../components/ProfileForm';

export function ChurchProfileScreen() {
  const query = useQuery(buildProfileQuery(useStaffChurch().id));
  const header = <DetailHeader title="Church profile" />;

  if (query.data) return <ProfileForm profile={query.data} header={header} />;
  return (
    <ScrollScreen header={header}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
