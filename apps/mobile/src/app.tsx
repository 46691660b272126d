import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { features } from './features';
import { SignInScreen } from './features/sign-in/sign-in-screen';
import { CrashBoundary } from './monitoring/crash-boundary';
import { blockScreenCapture } from './platform/screen-capture';
import { KeyboardScanner } from './scanning/keyboard-scanner';
import { FeaturesContext } from './shell/feature';
import { type AppDeps, restoreRuntime, type Runtime, startRuntime } from './shell/runtime';
import { RuntimeContext } from './shell/runtime-context';
import { SignedInApp } from './shell/signed-in-app';
import { t } from './shell/strings';
import { TickProvider } from './shell/tick-provider';
import { ReadCache } from './sync/read-cache';
import { SyncProvider } from './sync/sync-provider';
import { OverlayHost } from './ui/overlay';
import { EmptyState } from './ui/states';
import { fontFiles, ThemeContext, themes } from './ui/theme';
import { Toasts } from './ui/toasts';

function Running({ runtime }: { runtime: Runtime }): ReactNode {
  const userId = useStore(runtime.session.state, ({ signIn }) => signIn?.tokens.user.id);
  useEffect(() => {
    if (!userId) void ReadCache.eraseAll(runtime.vault);
  }, [runtime, userId]);

  const noticeTouch = (): false => {
    runtime.presence.touch();
    return false;
  };
  return (
    <RuntimeContext value={runtime}>
      <FeaturesContext value={features}>
        <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
          {userId ? (
            <SyncProvider key={userId} userId={userId}>
              <CrashBoundary>
                <TickProvider>
                  <SignedInApp />
                </TickProvider>
              </CrashBoundary>
            </SyncProvider>
          ) : (
            <OverlayHost>
              <SignInScreen />
            </OverlayHost>
          )}
        </View>
        <KeyboardScanner />
      </FeaturesContext>
    </RuntimeContext>
  );
}

export function createApp(deps: AppDeps): ComponentType {
  // In a browser, sign-in ends in a popup that loads the app again. That copy only hands the result back.
  if (maybeCompleteAuthSession().type === 'success') return () => null;
  blockScreenCapture();

  return function App(): ReactNode {
    const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
    const [hasFonts, fontError] = useFonts(fontFiles);
    const [runtime, setRuntime] = useState<Runtime | 'no-storage'>();
    useEffect(() => void restoreRuntime(deps).then(setRuntime, () => setRuntime('no-storage')), []);
    useEffect(
      () => (typeof runtime === 'object' ? startRuntime(runtime, deps.scanners) : undefined),
      [runtime],
    );

    return (
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.ground }]}>
        <SafeAreaProvider>
          <ThemeContext value={theme}>
            <StatusBar style="auto" />
            {runtime === 'no-storage' && (
              <EmptyState icon={HardDrive} title={t('noStorage')} message={t('noStorageHelp')} />
            )}
            {typeof runtime === 'object' && (hasFonts || fontError) && <Running runtime={runtime} />}
            <Toasts />
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
