export interface CalendarEntry {
  title: string;
  location: string | null;
  notes: string | null;
  allDay: boolean;
  /** UTC instants or, if `allDay`, inclusive dates such as `2027-12-25`. */
  start: string;
  end: string;
  timeZone: string;
}

export type AddEntryResult = 'added' | 'permissionDenied' | 'noWritableCalendar';

export interface DeviceCalendar {
  /** Asks for permission, if the phone has not granted it, and adds `entry`. */
  addEntry(entry: CalendarEntry): Promise<AddEntryResult>;
}

export interface CalendarServices {
  deviceCalendar: DeviceCalendar;
}
