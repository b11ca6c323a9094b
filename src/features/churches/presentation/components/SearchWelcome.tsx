import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { VStack } from '@/components/ui/Stack';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { WelcomeIllustration } from './WelcomeIllustration';

/** What a first launch shows beneath the search box. */
export function SearchWelcome() {
  const styles = useStyles();
  return (
    <VStack gap="xl">
      <View style={styles.hero}>
        <Gradient style={styles.gradient}>
          <VStack gap="xs" style={styles.heroText}>
            <AppText variant="heroTitle" color="onAccent" role="heading" isCentered>
              Your church, in your pocket
            </AppText>
            <AppText color="onAccent" isCentered>
              It’s free, and you don’t need an account.
            </AppText>
          </VStack>
          <WelcomeIllustration />
        </Gradient>
      </View>
      <RowGroup>
        <Row
          icon={Newspaper}
          title="Read the news"
          subtitle="Notices and newsletters, even offline"
        />
        <Row
          icon={CalendarDays}
          tone="link"
          title="See what’s on"
          subtitle="Services, groups and special days"
        />
        <Row
          icon={BellRing}
          tone="info"
          title="Hear when plans change"
          subtitle="Alerts from the lists you choose"
        />
      </RowGroup>
    </VStack>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  hero: {
    borderRadius: radii.hero,
    backgroundColor: colors.gradientStart,
    boxShadow: shadows.hero,
  },
  gradient: { gap: spacing.md, borderRadius: radii.hero, overflow: 'hidden' },
  heroText: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
}));
