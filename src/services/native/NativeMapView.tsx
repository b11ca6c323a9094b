import { useEffect, useRef } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { useTheme } from '@/theme/ThemeProvider';

import { MAP_HEIGHT, type MapViewProps } from '../browsing';

// About 600 metres from north to south.
const SPAN_DEGREES = 0.0055;

export function NativeMapView({ latitude, longitude, onPinMove }: MapViewProps) {
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  const isEditable = onPinMove !== undefined;

  // Moving the camera, and not setting `region`, keeps the zoom level that the user chose.
  useEffect(() => {
    map.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  return (
    <MapView
      ref={map}
      style={{ height: MAP_HEIGHT, pointerEvents: isEditable ? 'auto' : 'none' }}
      initialRegion={{
        latitude,
        longitude,
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES,
      }}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent }) => onPinMove?.(nativeEvent.coordinate)}
    >
      <Marker
        coordinate={{ latitude, longitude }}
        pinColor={colors.gradientStart}
        draggable={isEditable}
        onDragEnd={({ nativeEvent }) => onPinMove?.(nativeEvent.coordinate)}
      />
    </MapView>
  );
}
