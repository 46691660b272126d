import { isLicensed } from '@bedside/clinical/facility';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { PropsWithChildren, ReactNode } from 'react';
import { useSWRConfig } from 'swr';
import { signal } from '../../platform/signal';
import { useScanLayer } from '../../scanning/use-scan';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Hideable } from '../../ui/overlay';
import { Body, Footer, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { LicenceForm } from './licence-form';
import { t } from './strings';

function BlockScreen(): ReactNode {
  const { session } = useRuntime();
  const { facility, me } = useWorkingSet();
  const { mutate } = useSWRConfig();
  // Intercepts scans, which would otherwise reach the hidden screens.
  useScanLayer('stop', () => signal('caution'));

  const cause = facility.licenseExpires
    ? t('ended', { facility: facility.name, day: formatDay(facility.licenseExpires) })
    : t('notActivated', { facility: facility.name });
  const explanation = <EmptyState icon={KeyRound} title={t('inactive')} message={cause} />;
  const signOutButton = <Button kind="quiet" label={t('signOut')} onPress={() => session.signOut()} />;

  if (me.role === 'admin') {
    return (
      <Screen>
        <LicenceForm secondaryAction={signOutButton}>{explanation}</LicenceForm>
      </Screen>
    );
  }
  return (
    <Screen>
      <Body>
        {explanation}
        <Notice tone="info" title={t('askAdministrator')} message={t('stillSending')} />
      </Body>
      <Footer>
        <Button label={t('checkAgain')} onPress={() => mutate(() => true)} />
        {signOutButton}
      </Footer>
    </Screen>
  );
}

/** Uses the cached expiry, so it also blocks offline. `children` stay mounted, so unsaved input survives a renewal. */
export function LicenceGate({ children }: PropsWithChildren): ReactNode {
  const isBlocked = !isLicensed(useWorkingSet().facility, useNow());
  return (
    <>
      <Hideable isHidden={isBlocked}>{children}</Hideable>
      {isBlocked && <BlockScreen />}
    </>
  );
}
