import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { ChurchLogo } from '@/features/churches/presentation/components/ChurchLogo';
import { ROLE_LABELS } from '@/features/staff/domain/roles';
import { StaffIdentity } from '@/features/staff/presentation/components/StaffIdentity';
import { useStaffAccount } from '@/features/staff/presentation/hooks/useStaffAccount';
import { joinParts } from '@/utils/text';

import { NameSheet } from '../components/NameSheet';
import { PasswordSheet } from '../components/PasswordSheet';
import { SignOutGroup } from '../components/SignOutGroup';

export function AccountScreen() {
  const account = useStaffAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  if (!account) return null;

  return (
    <ScrollScreen header={<DetailHeader title="Your account" />}>
      <OfflineBanner detail="Changes need a connection." />
      <StaffIdentity displayName={account.displayName} email={account.email} />
      <RowGroup>
        <Row icon={UserRound} title="Change name" onPress={() => setOpenSheet('name')} />
        <Row
          icon={KeyRound}
          tone="link"
          title={account.hasPassword ? 'Change password' : 'Set a password'}
          subtitle={account.hasPassword ? null : 'Sign in without waiting for an email'}
          onPress={() => setOpenSheet('password')}
        />
      </RowGroup>
      {account.churches.length > 0 && (
        <RowGroup heading="Where you are staff">
          {account.churches.map(({ id, name, town, logoUrl, role }) => (
            <Row
              key={id}
              leading={<ChurchLogo logoUrl={logoUrl} size={40} />}
              title={name}
              subtitle={joinParts([town, ROLE_LABELS[role]], ' · ')}
            />
          ))}
        </RowGroup>
      )}
      <SignOutGroup />
      {openSheet === 'name' && <NameSheet account={account} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet account={account} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
