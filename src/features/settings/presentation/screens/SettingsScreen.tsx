import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AppText } from '@/components/ui/AppText';
import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { OfflineFilesGroup } from '@/features/attachments/presentation/components/OfflineFilesGroup';
import { useFollows } from '@/features/subscriptions/presentation/hooks/useFollows';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useStaffSessionStore } from '@/store/staffSession';

import { ChurchNotificationsGroup } from '../components/ChurchNotificationsGroup';
import { DeleteDataGroup } from '../components/DeleteDataGroup';
import { NotificationPermissionNotice } from '../components/NotificationPermissionNotice';
import { TextSizeGroup } from '../components/TextSizeGroup';

export function SettingsScreen() {
  const { appName, appVersion } = useServices().config;
  const follows = useFollows().filter(({ church }) => church.status === 'active');
  const staffEmail = useStaffSessionStore((state) => state.session?.staffUser.email);

  return (
    <ScrollScreen header={<DetailHeader title="Settings" />}>
      <OfflineBanner detail="Some settings need a connection." />
      <TextSizeGroup />
      {follows.length > 0 && <NotificationPermissionNotice />}
      {follows.map((follow) => (
        <ChurchNotificationsGroup key={follow.church.id} follow={follow} />
      ))}
      <OfflineFilesGroup />
      <RowGroup heading="For church staff">
        <Row
          icon={ShieldCheck}
          tone="info"
          title={staffEmail ? 'Staff dashboard' : 'Staff sign-in'}
          subtitle={staffEmail ?? 'Post news and events for your church'}
          onPress={() => router.push(routes.staff)}
        />
      </RowGroup>
      <DeleteDataGroup />
      <AppText variant="caption" isCentered>{`${appName} ${appVersion}`}</AppText>
    </ScrollScreen>
  );
}
