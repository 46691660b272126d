import { getPushStatus, PUSH, registerDevice } from '@bedside/contract/push';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { canTakePushes, getPushToken } from '../../platform/push';
import { useRuntime } from '../../shell/runtime-context';
import { FOLLOW, type QueryOptions, useCached } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { t } from './strings';

type PushTrouble = 'pushForbidden' | 'pushFailed';

/** Registers this phone for pushes, if the facility sends any, and returns why it will get none. */
export function usePushTrouble(options: QueryOptions = FOLLOW): PushTrouble | undefined {
  const { session } = useRuntime();
  const register = async (): Promise<{ trouble?: PushTrouble }> => {
    // Until the facility has chosen a gateway, the phone talks to no push service.
    if (!(await session.call(getPushStatus, {})).isOn) return {};
    const token = await getPushToken().catch(() => undefined);
    if (!token) return { trouble: token === null ? 'pushForbidden' : 'pushFailed' };
    await session.call(registerDevice, { token });
    return {};
  };
  return useCached(canTakePushes ? `${PUSH}/device` : null, register, options).data?.trouble;
}

export function PushNotice({ trouble }: { trouble: PushTrouble }): ReactNode {
  return (
    <Notice tone="caution" icon={BellOff} title={t(trouble)} message={t('pushForbiddenHint')}>
      {trouble === 'pushForbidden' && (
        <Button tone="caution" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Notice>
  );
}
