import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps patients out of screenshots, recordings and the app switcher. On Android one flag covers all three. */
export function blockScreenCapture(): void {
  void preventScreenCaptureAsync();
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(FULL_BLUR);
}
