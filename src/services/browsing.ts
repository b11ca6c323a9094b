import type { ComponentType, Ref } from 'react';

export interface BrowserPage {
  url: string;
  canGoBack: boolean;
}

export interface BrowserHandle {
  goBack(): void;
}

export interface BrowserViewProps {
  initialUrl: string;
  ref?: Ref<BrowserHandle>;
  /** Called before the page navigates. Returning false cancels the navigation. */
  onNavigationRequest: (url: string) => boolean;
  onPageChange: (page: BrowserPage) => void;
  /** `progress` runs from 0 to 1. */
  onLoadProgress: (progress: number) => void;
  onError: () => void;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface MapViewProps extends Coordinates {
  /** Makes the map interactive: the pin can be dragged, or moved with a tap. */
  onPinMove?: (coordinates: Coordinates) => void;
}

export const MAP_HEIGHT = 200;

export interface BrowsingServices {
  /** A web page that fills its parent. */
  BrowserView: ComponentType<BrowserViewProps>;
  /** A full-width map, `MAP_HEIGHT` high, with one pin. Null if this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  /** Returns the ISO 3166 code of the phone's region setting. */
  getRegionCode: () => string | null;
}
