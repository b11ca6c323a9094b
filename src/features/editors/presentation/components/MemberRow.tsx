import type { StaffMember } from '@/api/generated/types.gen';
import { Row } from '@/components/ui/Row';
import { StaffAvatar } from '@/features/staff/presentation/components/StaffAvatar';
import { joinParts } from '@/utils/text';

interface MemberRowProps {
  member: StaffMember;
  isSelf: boolean;
  onPress: () => void;
}

export function MemberRow({ member, isSelf, onPress }: MemberRowProps) {
  return (
    <Row
      leading={<StaffAvatar name={member.displayName} />}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={joinParts(
        [member.email, !member.hasSignedIn && 'Invited, not signed in yet'],
        '\n',
      )}
      onPress={onPress}
    />
  );
}
