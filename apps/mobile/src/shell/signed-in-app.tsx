import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo, type ReactNode } from 'react';
import { CrashBoundary } from '../monitoring/crash-boundary';
import { useMonitoring } from '../monitoring/use-monitoring';
import { StopProvider } from '../scanning/stop';
import { AssignedCharts } from '../sync/assigned-charts';
import { useWorkingSetQuery, WorkingSetContext } from '../sync/use-working-set';
import { Button } from '../ui/button';
import { OverlayHost } from '../ui/overlay';
import { Footer, Screen } from '../ui/screen';
import { Unloaded } from '../ui/states';
import { useTheme } from '../ui/theme';
import { useFeatures } from './feature';
import { HomeTabs } from './home-tabs';
import { useRuntime } from './runtime-context';
import { t } from './strings';

const Stack = createNativeStackNavigator<Record<string, { patientId?: string } | undefined>>();

const Screens = memo(function Screens(): ReactNode {
  const { colors, isDark } = useTheme();
  const screens = useFeatures().flatMap((feature) => Object.entries(feature.screens ?? {}));
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.ground },
  };
  return (
    // No linking and no titles: the browser's history must not say who was looked at.
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <StopProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children, navigation }) => (
              <CrashBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
                {children}
              </CrashBoundary>
            )}
          >
            <Stack.Screen name="Home" component={HomeTabs} />
            {screens.map(([name, component]) => (
              // A screen per patient, so that nothing typed for one can carry over to another.
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                getId={({ params }) => params?.patientId}
              />
            ))}
          </Stack.Navigator>
          <Listeners />
        </StopProvider>
      </OverlayHost>
    </NavigationContainer>
  );
});

function Listeners(): ReactNode {
  return useFeatures().map(
    ({ Listener }, index) =>
      Listener && (
        <CrashBoundary key={index} isQuiet>
          <Listener />
        </CrashBoundary>
      ),
  );
}

export function SignedInApp(): ReactNode {
  const { session } = useRuntime();
  const features = useFeatures();
  const workingSet = useWorkingSetQuery();
  useMonitoring();
  if (!workingSet.data) {
    return (
      <Screen>
        <Unloaded query={workingSet} />
        <Footer>
          <Button kind="quiet" label={t('signOut')} onPress={() => session.signOut()} />
        </Footer>
      </Screen>
    );
  }
  return (
    <WorkingSetContext value={workingSet.data}>
      <AssignedCharts>
        {features.reduce((inner, { Wrapper }) => (Wrapper ? <Wrapper>{inner}</Wrapper> : inner), <Screens />)}
      </AssignedCharts>
    </WorkingSetContext>
  );
}
