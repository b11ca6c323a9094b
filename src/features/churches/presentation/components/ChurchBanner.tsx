import type { ChurchSummary } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme/ThemeProvider';

import { ChurchLogo } from './ChurchLogo';

const LOGO_SIZE = 60;

/** The logo header: the church's logo, town and name. */
export function ChurchBanner(props: { church: Pick<ChurchSummary, 'name' | 'town' | 'logoUrl'> }) {
  const { name, town, logoUrl } = props.church;
  const { isLargeText } = useTheme();
  return (
    <HStack gap="lg">
      {!isLargeText && <ChurchLogo logoUrl={logoUrl} size={LOGO_SIZE} />}
      <VStack fills>
        <AppText variant="label" color="textMuted">
          {town}
        </AppText>
        <AppText variant="screenTitle" role="heading">
          {name}
        </AppText>
      </VStack>
    </HStack>
  );
}
