/** A `NotificationTarget` stored as JSON under this `localStorage` key launches the app by a tap. */
export const LAUNCH_TAP_KEY = 'preview/launchTap';
