import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/services/ServicesContext';

interface ReadingOrientation {
  isLandscape: boolean;
  /** Rotates the screen for a reader whose phone has rotation locked. */
  toggleLandscape: () => void;
}

/** Lets the focused screen rotate. Every other screen stays in portrait. */
export function useReadingOrientation(): ReadingOrientation {
  const { orientation } = useServices();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  useFocusEffect(
    useCallback(() => {
      // Deferred, so that it follows the blur clean-up of a previous reading screen.
      const timer = setTimeout(() => void orientation.setMode('sensor'));
      return () => {
        clearTimeout(timer);
        void orientation.setMode('portrait');
      };
    }, [orientation]),
  );

  return {
    isLandscape,
    toggleLandscape: () => void orientation.setMode(isLandscape ? 'portrait' : 'landscape'),
  };
}
