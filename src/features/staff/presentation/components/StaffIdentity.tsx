import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme/ThemeProvider';

import { StaffAvatar } from './StaffAvatar';

export function StaffIdentity({ displayName, email }: { displayName: string; email: string }) {
  const { isLargeText } = useTheme();
  return (
    <Card>
      <HStack gap="lg">
        {!isLargeText && <StaffAvatar name={displayName} isLarge />}
        <VStack fills gap="xxs">
          <AppText variant="sectionTitle">{displayName}</AppText>
          <AppText variant="caption">{email}</AppText>
        </VStack>
      </HStack>
    </Card>
  );
}
