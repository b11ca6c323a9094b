import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { HeaderBar } from '@/components/ui/Headers';
import { RoundButton } from '@/components/ui/RoundButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { SettingsButton } from '@/features/settings/presentation/components/SettingsButton';
import { useNow } from '@/hooks/useNow';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { durations } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { formatInstant } from '@/utils/dates';

interface HomeHeaderProps {
  churchName: string | undefined;
  /** True once the church's banner has scrolled under the header. */
  isCollapsed: boolean;
}

export function HomeHeader({ churchName, isCollapsed }: HomeHeaderProps) {
  const { config } = useServices();
  const { isLargeText } = useTheme();
  const today = formatInstant(useNow(), isLargeText ? 'shortDate' : 'weekdayAndShortDate');
  return (
    <HeaderBar hasAccentLine hasBorder={isCollapsed}>
      <HStack gap="sm">
        <VStack fills>
          {isCollapsed ? (
            <Animated.View entering={FadeIn.duration(durations.normal)}>
              <AppText variant="barTitle" numberOfLines={1}>
                {churchName}
              </AppText>
            </Animated.View>
          ) : (
            <Badge label={today} tone="accent" isPill />
          )}
        </VStack>
        {config.fixedChurchId === null && (
          <RoundButton
            label="My churches"
            icon={Church}
            onPress={() => router.dismissTo(routes.myChurches)}
          />
        )}
        <SettingsButton />
      </HStack>
    </HeaderBar>
  );
}
