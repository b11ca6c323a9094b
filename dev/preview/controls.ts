// What end-to-end tests set before the preview loads, and what they read back from it.

export interface PreviewOptions {
  apiUrl?: string;
  fixedChurchId?: string;
  /** The permissions that the simulated reader refuses, such as `notifications` or `calendar`. */
  deniedPermissions?: string[];
  /** The permissions that the simulated reader granted before this launch. */
  grantedPermissions?: string[];
  /** The device features that the simulated phone lacks, such as `print`. */
  missingFeatures?: string[];
}

export interface DeviceCall {
  name: string;
  argument: unknown;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    previewDeviceCalls?: DeviceCall[];
  }
}

/** Dispatch a `CustomEvent<number>` of this type on `window` to change the system font scale. */
export const FONT_SCALE_EVENT = 'previewfontscale';
export const SECURE_STORAGE_PREFIX = 'secureStorage/';

export function getPreviewOptions(): PreviewOptions {
  return window.previewOptions ?? {};
}

/** Records what a phone would have done, where a browser can do nothing like it. */
export function recordDeviceCall(name: string, argument?: unknown): void {
  (window.previewDeviceCalls ??= []).push({ name, argument });
  console.info(`[device] ${name}`, argument ?? '');
}
