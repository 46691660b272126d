import OctagonX from 'lucide-react-native/icons/octagon-x';
import { createContext, type PropsWithChildren, type ReactNode, use, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { signal } from '../platform/signal';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Stack } from '../ui/layout';
import { Overlay } from '../ui/overlay';
import { Text } from '../ui/text';
import { columnWidth, space, stopScreenColors } from '../ui/theme';
import { toast } from '../ui/toasts';
import { t } from './strings';
import { useScanLayer } from './use-scan';

export interface Stop {
  /** What is wrong: "Wrong drug". */
  title: string;
  /** Side by side: Ordered, and Scanned. */
  details?: { label: string; value: string }[];
  /** What to do now. */
  advice: string;
}

const StopContext = createContext<(stop: Stop) => void>(() => {
  throw new Error('useStop needs a StopProvider');
});

/** Fills the screen with red, with sound and vibration, until the nurse taps it away. */
export function useStop(): (stop: Stop) => void {
  return use(StopContext);
}

function StopScreen({ stop, onDismiss }: { stop: Stop; onDismiss: () => void }): ReactNode {
  // A nurse who scans on without looking hears the stop again.
  useScanLayer('stop', () => signal('stop'));
  return (
    <Overlay onBack={onDismiss}>
      <SafeAreaView role="alertdialog" aria-modal aria-label={stop.title} style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <Stack gap="l" grow style={styles.message}>
            <OctagonX size={72} color={stopScreenColors.ink} aria-hidden />
            <Text variant="display" role="heading" style={styles.ink}>
              {stop.title}
            </Text>
            {stop.details && (
              <Card>
                {stop.details.map(({ label, value }) => (
                  <Text key={label} color="muted">
                    {`${label}:\n`}
                    <Text variant="heading">{value}</Text>
                  </Text>
                ))}
              </Card>
            )}
            <Text variant="heading" style={styles.ink}>
              {stop.advice}
            </Text>
          </Stack>
          <Button kind="secondary" label={t('stopDismiss')} onPress={onDismiss} />
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

export function StopProvider({ children }: PropsWithChildren): ReactNode {
  const [stop, setStop] = useState<Stop | null>(null);
  const show = useCallback((next: Stop) => {
    signal('stop');
    // An earlier "Saved" must not sit on top of a stop.
    toast.dismiss();
    setStop(next);
  }, []);
  return (
    <StopContext value={show}>
      {children}
      {stop && <StopScreen stop={stop} onDismiss={() => setStop(null)} />}
    </StopContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stopScreenColors.ground },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: columnWidth,
    alignSelf: 'center',
    padding: space.xl,
    gap: space.l,
  },
  message: { justifyContent: 'center' },
  ink: { color: stopScreenColors.ink },
});
