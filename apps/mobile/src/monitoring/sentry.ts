import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { scrub } from './scrub';

const TRACED_SHARE = 0.2;

/** Only what catches errors. The others gather breadcrumbs, addresses, screenshots and device details. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers'];

export interface Reporter {
  report: (error: unknown) => void;
  startTrace: (name: string) => () => void;
}

export function startSentry(dsn: string): Reporter {
  Sentry.init({
    dsn,
    release: `bedside@${Constants.expoConfig?.version ?? 'unknown'}`,
    // The native SDKs send their own reports, which would not pass through `scrub`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (offered) => offered.filter(({ name }) => INTEGRATIONS.includes(name)),
    // `tracesSampleRate` would decide once for the whole run of the app, and not for each request.
    tracesSampler: () => Math.random() < TRACED_SHARE,
    beforeSend: scrub,
    beforeSendTransaction: scrub,
  });
  return {
    report: (error) => void Sentry.captureException(error),
    startTrace: (name) => {
      const span = Sentry.startInactiveSpan({ name, op: 'http.client', forceTransaction: true });
      return () => span.end();
    },
  };
}
