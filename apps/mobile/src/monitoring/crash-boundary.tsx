import Bug from 'lucide-react-native/icons/bug';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useRuntime } from '../shell/runtime-context';
import { t } from '../shell/strings';
import { Button } from '../ui/button';
import { Body, Footer, Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';

const RESTART_MS = 10_000;

interface CrashBoundaryProps {
  onLeave?: () => void;
  /** For a part that draws nothing. It is restarted without a word. */
  isQuiet?: boolean;
}

function RestartSoon({ restart }: { restart: () => void }): null {
  useEffect(() => {
    const timer = setTimeout(restart, RESTART_MS);
    return () => clearTimeout(timer);
  }, [restart]);
  return null;
}

function Crashed({ restart, onLeave }: CrashBoundaryProps & { restart: () => void }): ReactNode {
  const { session } = useRuntime();
  return (
    <Screen>
      <Body>
        <EmptyState icon={Bug} title={t('crashed')} message={t('crashedHelp')} />
      </Body>
      <Footer>
        <Button label={t('tryAgain')} onPress={restart} />
        <Button
          kind="quiet"
          label={t(onLeave ? 'goBack' : 'signOut')}
          onPress={onLeave ?? (() => session.signOut())}
        />
      </Footer>
    </Screen>
  );
}

/** Keeps a crash to one screen. The queue lives outside React, and forms on other screens stay as they are. */
export function CrashBoundary({
  onLeave,
  isQuiet,
  children,
}: PropsWithChildren<CrashBoundaryProps>): ReactNode {
  const { monitor } = useRuntime();
  return (
    <ErrorBoundary
      onError={(error) => monitor.report(error)}
      fallbackRender={({ resetErrorBoundary: restart }) =>
        isQuiet ? <RestartSoon restart={restart} /> : <Crashed restart={restart} onLeave={onLeave} />
      }
    >
      {children}
    </ErrorBoundary>
  );
}
