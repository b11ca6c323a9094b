// How an end-to-end test taps a notification, given the `target` that the preview recorded for it.

/** Dispatch a `CustomEvent<NotificationTarget>` of this type on `window` to tap in a running app. */
export const NOTIFICATION_TAP_EVENT = 'previewnotificationtap';
/** A target stored as JSON in `localStorage` under this key is the tap that launches the app. */
export const LAUNCH_TAP_KEY = 'preview/launchTap';
