import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { minutesBetween } from '@bedside/clinical/time';
import type { UnitLink } from '@bedside/contract/hospital-link';
import Unplug from 'lucide-react-native/icons/unplug';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { useNow } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { LinkCard } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';
import { DeclareDowntime, EndDowntime } from './downtime-buttons';
import { t } from './strings';
import { useUnitLinks } from './use-link';

/** A shorter outage mends itself before it matters to anyone. */
const GRACE_MINUTES = 1;

function OutageNotice({ unit, titled }: { unit: UnitLink; titled: (title: string) => string }): ReactNode {
  const role = useWorkingSet().me.role === 'charge' ? 'charge' : 'nurse';
  const { when } = useTimes();
  const { downSince, downtimeSince } = unit;
  const ending = role === 'charge' && <EndDowntime unit={unit} />;

  if (downtimeSince && downSince) {
    return (
      <Notice
        tone="caution"
        icon={Unplug}
        title={titled(t('downtime', { when: when(downtimeSince) }))}
        message={t('downtimeHelp')}
      >
        {ending}
      </Notice>
    );
  }
  if (downtimeSince) {
    return (
      <Notice tone="info" title={titled(t('linkBack'))} message={t(`linkBack.${role}`)}>
        {ending}
      </Notice>
    );
  }
  if (!downSince) return null;
  return (
    <Notice
      tone="caution"
      icon={Unplug}
      title={titled(t('linkDown', { when: when(downSince) }))}
      message={t(`linkDown.${role}`, { minutes: policy.medications.freshOrdersMinutes })}
    >
      {role === 'charge' && <DeclareDowntime unit={unit} />}
    </Notice>
  );
}

/** For each of the user's units, or only for `onlyUnitId`. */
export function LinkNotices({ onlyUnitId }: { onlyUnitId?: Id }): ReactNode {
  const units = useUnitLinks().filter(({ unitId }) => !onlyUnitId || unitId === onlyUnitId);
  const open = useOpen();
  const now = useNow();
  return units.map((unit) => {
    const { unitId, name, downSince, downtimeSince, addsByBand } = unit;
    const hasNews = downtimeSince !== null || minutesBetween(downSince ?? now, now) >= GRACE_MINUTES;
    if (!hasNews && !addsByBand) return null;
    const titled = (title: string): string => (units.length > 1 ? t('onUnit', { unit: name, title }) : title);
    return (
      <Stack key={unitId} gap="s" style={{ paddingBottom: space.s }}>
        {hasNews && <OutageNotice unit={unit} titled={titled} />}
        {addsByBand && (
          <LinkCard
            icon={UserPlus}
            title={titled(t('addPatient'))}
            onPress={() => open({ name: 'AddPatientByBand', params: { unitId } })}
          />
        )}
      </Stack>
    );
  });
}
