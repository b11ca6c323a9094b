import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { radii } from '@/theme/metrics';

export function StaffAvatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  // Destructuring iterates by code point, so an initial outside the BMP stays whole.
  const [initial = ''] = name;
  return (
    <Gradient aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText variant={isLarge ? 'screenTitle' : 'barTitle'} color="onAccent">
        {initial.toUpperCase()}
      </AppText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  large: { width: 62, height: 62 },
});
