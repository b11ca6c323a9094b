import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { VStack } from '@/components/ui/Stack';
import { ChurchLogo } from '@/features/churches/presentation/components/ChurchLogo';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

const ICON_SIZE = 80;

export function AppPreviewCard({ appName }: { appName: string }) {
  const { logoUrl } = useStaffChurch();
  return (
    <Card>
      <VStack gap="md" align="center">
        <ChurchLogo logoUrl={logoUrl} size={ICON_SIZE} />
        <AppText variant="heroTitle" role="heading" isCentered>
          {appName.trim() || 'Your app'}
        </AppText>
        <AppText isCentered>
          An app with your church’s own name and icon. It opens straight to your news, and you
          publish just as you do now.
        </AppText>
      </VStack>
    </Card>
  );
}
