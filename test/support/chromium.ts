import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 360, height: 640 };

export const WEB_BUILD = path.join(import.meta.dirname, '../../apps/mobile/dist');

/** Uses the executable in `CHROMIUM`, or else the first one on `PATH`. */
export function getLaunchOptions(): LaunchOptions {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM ?? candidates.find((file) => existsSync(file));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
