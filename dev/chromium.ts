import { execFileSync } from 'node:child_process';

/** Playwright drives the machine's own Chromium, and downloads no browser. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
};
