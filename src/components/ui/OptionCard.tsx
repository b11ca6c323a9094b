import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';
import { joinParts } from '@/utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function OptionCard({ title, description, isSelected, onSelect }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={joinParts([title, description])}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'controlBorder'}
      />
      <VStack fills gap="xxs">
        <AppText variant="title">{title}</AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </VStack>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
