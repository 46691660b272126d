import { isBaby, type MilkContainer } from '@bedside/clinical/infants';
import type { Label } from '@bedside/clinical/labels';
import { type Instant, wallClock } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { formatDay, type Times } from '../../ui/format';
import { t } from './strings';
import { motherIn } from './use-milk';

const MOST_NAMED_BABIES = 2;

/** "Thawed, fortified" */
export function writeState({ storage, isFortified, isWarmed }: MilkContainer): string {
  const treatments = [...(isFortified ? [t('did.fortify')] : []), ...(isWarmed ? [t('did.warm')] : [])];
  return [t(`storage.${storage}`), ...treatments.map((word) => word.toLowerCase())].join(', ');
}

/** Its two identifiers are the mother's, since twins share her milk. */
export function milkLabel(chart: Chart, container: MilkContainer, { now, zone }: Times): Label {
  const { name, mrn } = motherIn(chart) ?? chart.patient;
  const babies = isBaby(chart.patient) ? [chart.patient] : chart.relatives;
  const dated = (instant: Instant): { when: string } => {
    const { day, time } = wallClock(instant, zone);
    return { when: `${formatDay(day)} ${time}` };
  };
  const lines = [
    babies.length > MOST_NAMED_BABIES
      ? t('labelForMany', { count: babies.length })
      : t('labelFor', { names: babies.map((baby) => baby.name).join('; ') }),
    writeState(container),
    t('labelExpressed', dated(container.expressedAt)),
    t(container.expiresAt > now ? 'labelExpires' : 'labelExpired', dated(container.expiresAt)),
  ];
  return { kind: 'milk', code: container.barcode, name, mrn, lines };
}
