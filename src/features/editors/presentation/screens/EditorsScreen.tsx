import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { StaffMember } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { CollectionPage } from '@/features/staff/presentation/components/CollectionPage';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useStaffUserId } from '@/features/staff/presentation/hooks/useStaffUserId';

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

const TITLE = 'Editors';

function MemberGroups({
  members,
  onSelect,
}: {
  members: StaffMember[];
  onSelect: (member: StaffMember) => void;
}) {
  const ownId = useStaffUserId();
  return ROLE_GROUPS.map(({ role, ...groupProps }) => {
    const groupMembers = members.filter((member) => member.role === role);
    if (groupMembers.length === 0) return null;
    return (
      <RowGroup key={role} {...groupProps}>
        {groupMembers.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isSelf={member.id === ownId}
            onPress={() => onSelect(member)}
          />
        ))}
      </RowGroup>
    );
  });
}

function MembersEditor({ churchId }: { churchId: string }) {
  const query = useQuery(buildEditorsQuery(churchId));
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState<StaffMember | null>(null);

  return (
    <>
      <CollectionPage
        title={TITLE}
        query={query}
        addButton={{
          label: 'Invite an editor',
          icon: UserPlus,
          onPress: () => setIsInviting(true),
        }}
      >
        {(members) => (
          <>
            <MemberGroups members={members} onSelect={setSelectedMember} />
            {members.length === 1 && (
              <EmptyState
                icon={Users}
                title="Share the work"
                message="Invite a colleague, and they can publish news and events from their own phone."
              />
            )}
          </>
        )}
      </CollectionPage>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}

export function EditorsScreen() {
  const church = useStaffChurch();
  if (church.role === 'owner') return <MembersEditor churchId={church.id} />;
  return (
    <ScrollScreen header={<DetailHeader title={TITLE} />}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Only for owners"
        message={`Ask an owner of ${church.name} to invite or remove someone.`}
      />
    </ScrollScreen>
  );
}
