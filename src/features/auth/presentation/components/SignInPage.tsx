import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/ui/AppText';
import { DetailHeader } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme/ThemeProvider';

interface SignInPageProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The layout of each step of signing in. */
export function SignInPage({ icon, title, message, children }: SignInPageProps) {
  const { isLargeText } = useTheme();
  return (
    <ScrollScreen header={<DetailHeader title="Staff sign-in" />}>
      <OfflineBanner detail="Signing in needs a connection." />
      <VStack gap="lg">
        {!isLargeText && <IconTile icon={icon} tone="gradient" shape="circle" />}
        <VStack gap="xs">
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <AppText>{message}</AppText>
        </VStack>
      </VStack>
      {children}
    </ScrollScreen>
  );
}
