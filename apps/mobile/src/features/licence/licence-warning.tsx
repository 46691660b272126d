import { getLicenceWarningDays } from '@bedside/clinical/facility';
import type { PropsWithChildren, ReactNode } from 'react';
import { useNow } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { formatDay } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { t } from './strings';

/** Renders nothing until the licence is close to its expiry. */
export function LicenceWarning({ children }: PropsWithChildren): ReactNode {
  const { facility } = useWorkingSet();
  const dayCount = getLicenceWarningDays(facility, useNow());
  if (dayCount === null || facility.licenseExpires === null) return null;
  return (
    <Notice
      tone="caution"
      title={t('warning', { count: dayCount })}
      message={t('warningHelp', { day: formatDay(facility.licenseExpires) })}
    >
      {children}
    </Notice>
  );
}

/** An administrator may not sign in for weeks. A charge nurse does on every shift. */
export function ChargeNurseLicenceWarning(): ReactNode {
  return useWorkingSet().me.role === 'charge' && <LicenceWarning />;
}
