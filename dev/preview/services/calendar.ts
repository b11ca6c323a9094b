import type { CalendarServices } from '@/services/calendar';

import { getPreviewOptions, recordDeviceCall } from '../controls';

export const previewCalendarServices: CalendarServices = {
  deviceCalendar: {
    async addEntry(entry) {
      if (getPreviewOptions().deniedPermissions?.includes('calendar')) return 'permissionDenied';
      recordDeviceCall('addCalendarEntry', entry);
      return 'added';
    },
  },
};
