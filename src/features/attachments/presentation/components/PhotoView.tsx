import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { PostAttachment } from '@/api/generated/types.gen';

import { getAspectRatio } from '../../domain/attachment';
import { useZoomGesture } from '../hooks/useZoomGesture';

interface PhotoViewProps {
  attachment: PostAttachment;
  uri: string;
  onError: () => void;
}

export function PhotoView({ attachment, uri, onError }: PhotoViewProps) {
  const { gesture, style, onLayout } = useZoomGesture(getAspectRatio(attachment));
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, style]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={attachment.fileName}
            accessibilityIgnoresInvertColors
            contentFit="contain"
            // Decodes every pixel, so that a photographed notice stays sharp when zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
