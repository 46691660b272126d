import { type ReactNode, useEffect } from 'react';
import { onPushOpened } from '../../platform/push';
import { NURSING_ROLES } from '../../shell/feature';
import { useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { HelpCallOutcome } from './help-call-outcome';
import { usePushTrouble } from './push-registration';
import { useAlarm } from './use-alarm';

function NurseListener(): ReactNode {
  const open = useOpen();
  useAlarm();
  usePushTrouble({ refreshInterval: 0 });
  useEffect(
    () =>
      onPushOpened((kind) =>
        open({ name: 'Home', params: { screen: kind === 'urgent-message' ? 'Messages' : 'Alerts' } }),
      ),
    [open],
  );
  return <HelpCallOutcome />;
}

export function AlertListener(): ReactNode {
  return NURSING_ROLES.includes(useWorkingSet().me.role) && <NurseListener />;
}
