import type { LucideIcon } from 'lucide-react-native';
import Upload from 'lucide-react-native/icons/upload';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface UploadAreaProps {
  label: string;
  /** The accepted types and size. */
  hint?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

export function UploadArea({ label, hint, icon = Upload, isDisabled, onPress }: UploadAreaProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.area}
    >
      <IconTile icon={icon} />
      <AppText variant="title" color="accent" isCentered>
        {label}
      </AppText>
      {hint !== undefined && (
        <AppText variant="caption" isCentered>
          {hint}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
