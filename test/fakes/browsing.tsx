import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { BrowserViewProps, BrowsingServices, MapViewProps } from '@/services/browsing';

/** Call a prop with `fireEvent(screen.getByLabelText('Map'), 'pinMove', coordinates)`. */
function FakeMapView(props: MapViewProps) {
  return <View aria-label="Map" {...props} />;
}

export function createFakeBrowsingServices() {
  const goBackInBrowser = jest.fn();

  /** Call a prop with `fireEvent(screen.getByLabelText('Web page'), 'error')`. */
  function FakeBrowserView({ ref, ...props }: BrowserViewProps) {
    useImperativeHandle(ref, () => ({ goBack: goBackInBrowser }));
    return <View aria-label="Web page" {...props} />;
  }

  const services: BrowsingServices = {
    BrowserView: FakeBrowserView,
    MapView: FakeMapView,
    getRegionCode: () => 'GB',
  };
  return { ...services, goBackInBrowser };
}
