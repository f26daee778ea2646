import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '@/dev/servers/prerequisites';

/** The installed Chromium, with its own network traffic off. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
