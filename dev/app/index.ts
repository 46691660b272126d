import { createApp } from '@bedside/mobile/src/app';
import { deviceDeps } from '@bedside/mobile/src/platform/device-deps';
import { openVault } from '@bedside/mobile/src/platform/open-vault';
import type { ScanSource } from '@bedside/mobile/src/scanning/scan-router';
import type { AppDeps } from '@bedside/mobile/src/shell/runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/** A click on the supply tray, which is the page around this one. */
const supplyTray: ScanSource = (report) => {
  const onMessage = ({ source, data }: MessageEvent<{ scanned?: string } | null>): void => {
    if (source === window.parent && data?.scanned) report({ method: 'scanner', code: data.scanned });
  };
  window.addEventListener('message', onMessage);
  return () => window.removeEventListener('message', onMessage);
};

/** Session storage belongs to one window and survives its reloads, so each window is a phone of its own. */
function thisWindowsVault(): string {
  const key = `vault-${process.env.EXPO_PUBLIC_DEV_RUN ?? ''}`;
  const name = sessionStorage.getItem(key) ?? `bedside-${deviceDeps.newId()}`;
  sessionStorage.setItem(key, name);
  return name;
}

const inBrowser: Partial<AppDeps> = {
  openVault: () => openVault(thisWindowsVault()),
  scanners: [supplyTray],
};

registerRootComponent(
  createApp({
    ...deviceDeps,
    setup: {
      serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
      facilityCode: process.env.EXPO_PUBLIC_FACILITY_CODE ?? '',
    },
    ...(Platform.OS === 'web' && inBrowser),
  }),
);
