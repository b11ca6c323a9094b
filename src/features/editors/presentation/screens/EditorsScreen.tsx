import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { StaffMember } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStaffSessionStore } from '@/store/staffSession';

import { buildEditorsQuery } from '../../data/editor.repository';
import { InviteSheet } from '../components/InviteSheet';
import { MemberRow } from '../components/MemberRow';
import { MemberSheet } from '../components/MemberSheet';

const ROLE_GROUPS = [
  { role: 'owner', heading: 'Owners', footnote: 'Owners can also invite and remove staff.' },
  {
    role: 'editor',
    heading: 'Editors',
    footnote: 'Tap someone to change their role or remove them.',
  },
] as const;

const header = <DetailHeader title="Editors" />;

function StaffList({ churchId }: { churchId: string }) {
  const isOnline = useIsOnline();
  const ownId = useStaffSessionStore((state) => state.session?.staffUser.id);
  const query = useQuery(buildEditorsQuery(churchId));
  const refreshControl = usePullToRefresh(query.refetch);
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState<StaffMember | null>(null);
  const members = query.data;

  if (!members) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      refreshControl={refreshControl}
      footer={
        <Button
          label="Invite an editor"
          icon={UserPlus}
          isDisabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <OfflineBanner detail="Changes need a connection." />
      {ROLE_GROUPS.map(({ role, ...groupProps }) => {
        const groupMembers = members.filter((member) => member.role === role);
        if (groupMembers.length === 0) return null;
        return (
          <RowGroup key={role} {...groupProps}>
            {groupMembers.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                isSelf={member.id === ownId}
                onPress={() => setSelectedMember(member)}
              />
            ))}
          </RowGroup>
        );
      })}
      {members.length === 1 && (
        <EmptyState
          icon={Users}
          title="Share the work"
          message="Invite a colleague, and they can publish news and events from their own phone."
        />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isSelf={selectedMember.id === ownId}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </ScrollScreen>
  );
}

export function EditorsScreen() {
  const church = useStaffChurch();
  if (church.role === 'owner') return <StaffList churchId={church.id} />;
  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Only for owners"
        message={`Ask an owner of ${church.name} to invite or remove someone.`}
      />
    </ScrollScreen>
  );
}
