import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { AppDeps } from '../shell/runtime';
import { openVault } from './open-vault';

export const deviceDeps: AppDeps = {
  openVault: () => openVault('bedside'),
  newId: randomUUID,
  // The facility server is what serves the web build. A phone has to be told.
  setup: { serverUrl: Platform.OS === 'web' ? window.location.origin : '', facilityCode: '' },
};
