import type { Scan } from '@bedside/clinical/identification';
import { policy } from '@bedside/clinical/policy';
import { badgeOwner } from '@bedside/clinical/staff';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Explained } from '../../ui/explain';
import { Notice } from '../../ui/notice';
import { HardwareBack, Hideable } from '../../ui/overlay';
import { Body, Footer, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { toast } from '../../ui/toasts';
import { useAuditTrail } from '../patients/identification';
import { signIn } from '../sign-in/sign-in';
import { t as signInText } from '../sign-in/strings';
import { t } from './strings';

const { wrongBadgeLimit } = policy.sessions;

function useBadgeUnlock(): void {
  const { presence, scans, session } = useRuntime();
  const { me, facility } = useWorkingSet();
  const audit = useAuditTrail();

  const tryBadge = useEffectEvent(({ code }: Scan) => {
    void session.endIfExpired();
    if (!session.state.getState().signIn || presence.state.getState().wrongBadges >= wrongBadgeLimit)
      return signal('caution');
    const isOwnBadge = badgeOwner(code, [me], facility.id) !== undefined;
    audit({ kind: 'unlock', patientId: null, body: { isOwnBadge } });
    signal(isOwnBadge ? 'pass' : 'caution');
    if (isOwnBadge) presence.unlock();
    else presence.countWrongBadge();
  });

  // Outside rendering, because the very scan that finds the phone idle must already come here.
  useEffect(() => {
    let stopListening: (() => void) | undefined;
    const follow = (): void => {
      stopListening?.();
      stopListening = presence.state.getState().isLocked
        ? scans.listen('lock', (scan) => tryBadge(scan))
        : undefined;
    };
    follow();
    const stopFollowing = presence.state.subscribe(follow);
    return () => {
      stopFollowing();
      stopListening?.();
    };
  }, [presence, scans]);
}

function LockScreen(): ReactNode {
  const runtime = useRuntime();
  const name = useWorkingSet().me.displayName;
  const triesLeft = wrongBadgeLimit - useStore(runtime.presence.state, ({ wrongBadges }) => wrongBadges);
  useEffect(() => {
    toast.dismiss();
    Keyboard.dismiss();
  }, []);

  const signInAgain = async (): Promise<void> => {
    const failure = await signIn(runtime, runtime.session.state.getState().setup);
    if (failure) throw new Explained(signInText(`${failure}.title`));
  };

  return (
    <Screen>
      {/* Otherwise the back button would close the forms beneath the lock. */}
      <HardwareBack />
      <Body>
        <EmptyState icon={LockKeyhole} title={t('locked')} message={t('inUseBy', { name })} />
        {triesLeft <= 0 && <Notice tone="caution" title={t('tooMany')} message={t('mustSignIn')} />}
        {triesLeft > 0 && triesLeft < wrongBadgeLimit && (
          <Notice
            tone="caution"
            title={t('wrongBadge', { name })}
            message={t('triesLeft', { count: triesLeft })}
          />
        )}
      </Body>
      <Footer>
        {triesLeft > 0 && <ScanPrompt prompt={t('scanBadge')} allowsTyping={false} />}
        <Button kind={triesLeft > 0 ? 'secondary' : 'primary'} label={t('signIn')} onPress={signInAgain} />
      </Footer>
    </Screen>
  );
}

/** The app stays mounted beneath the lock, so alerts still sound and a half-filled form survives. */
export function Lock({ children }: PropsWithChildren): ReactNode {
  const isLocked = useStore(useRuntime().presence.state, (state) => state.isLocked);
  useBadgeUnlock();
  return (
    <>
      <Hideable isHidden={isLocked}>{children}</Hideable>
      {isLocked && <LockScreen />}
    </>
  );
}
