import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import type { PostAttachment } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/theme/createStyles';
import { durations, radii } from '@/theme/metrics';

import { useFileQuery } from '../hooks/useAttachmentFile';

interface InlinePhotoProps {
  churchId: string;
  attachment: PostAttachment;
  /** Of the frame, which the photo is cropped to fill. */
  aspectRatio: number;
}

/** A photo's reduced copy. It is decorative: the control around it carries the label. */
export function InlinePhoto({ churchId, attachment, aspectRatio }: InlinePhotoProps) {
  const styles = useStyles();
  const { data: uri, isError } = useFileQuery({ churchId, attachment, variant: 'preview' });
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityIgnoresInvertColors
          // A disk copy would outlive the file cache's own, which follows the post's visibility.
          cachePolicy="memory"
          recyclingKey={attachment.id}
          transition={durations.fast}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={isError ? ImageOff : ImageIcon} size="huge" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
