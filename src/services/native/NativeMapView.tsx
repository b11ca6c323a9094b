import { useEffect, useRef, useState } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { useTheme } from '@/theme/ThemeProvider';

import { MAP_HEIGHT, type MapViewProps } from '../browsing';

// About 600 metres from north to south.
const SPAN_DEGREES = 0.0055;

export function NativeMapView({ latitude, longitude, onPinMove }: MapViewProps) {
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isEditable = onPinMove !== undefined;

  // Moving the camera, and not setting `region`, keeps the zoom level that the user chose. Until
  // the map is ready, iOS has not applied `initialRegion`, and that level shows the whole world.
  useEffect(() => {
    if (isReady) map.current?.animateCamera({ center: { latitude, longitude } });
  }, [isReady, latitude, longitude]);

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
      onMapReady={() => setIsReady(true)}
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
