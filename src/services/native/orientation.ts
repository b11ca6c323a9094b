import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { Orientation, OrientationMode } from '../types';

const LOCKS: Record<OrientationMode, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  sensor: OrientationLock.DEFAULT,
};

/** No screen may set the navigator's `orientation` option: it overrides `lockAsync`. */
export const nativeOrientation: Orientation = {
  setMode: (mode) => lockAsync(LOCKS[mode]),
};
