import type { BrowsingServices } from '@/services/browsing';

import { PreviewBrowserView } from './PreviewBrowserView';
import { PreviewMapView } from './PreviewMapView';
import { getPreviewOptions } from '../controls';

export const previewBrowsingServices: BrowsingServices = {
  BrowserView: PreviewBrowserView,
  MapView: getPreviewOptions().missingFeatures?.includes('map') ? null : PreviewMapView,
  getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
};
