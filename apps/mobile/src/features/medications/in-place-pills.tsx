import { checkRate, infusionsInPlace, type OpenDose } from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { useTimes } from '../../ui/format';
import { Pill } from '../../ui/pill';
import { headlineOf } from './finding-words';
import { t } from './strings';
import { joinDetails, writeAmount } from './wording';

/** Whether an infusion runs, and whether its order still covers that. */
export function InfusionPills({ chart, order }: { chart: Chart; order: MedOrder }): ReactNode {
  const { now, when } = useTimes();
  const infusion = infusionsInPlace(chart).find((each) => each.order.id === order.id);
  if (!infusion) return <Pill label={t('notRunning')} />;
  const [stop] = checkRate(order, infusion.rate, { chart, now });
  return (
    <>
      {infusion.isPaused ? (
        <Pill tone="caution" label={t('paused', { when: when(infusion.since) })} />
      ) : (
        <Pill tone={stop ? 'neutral' : 'pass'} label={t('running', { rate: writeAmount(infusion.rate) })} />
      )}
      {stop && <Pill tone="stop" label={stop.code === 'wrong-dose' ? t('rateDiffers') : headlineOf(stop)} />}
    </>
  );
}

export function PatchPill({ patch: { order, dose } }: { patch: OpenDose }): ReactNode {
  const { when } = useTimes();
  return (
    <>
      <Pill tone="info" label={joinDetails(t('patchOn', { when: when(dose.occurredAt) }), dose.body.site)} />
      {order.status !== 'active' && <Pill tone="stop" label={headlineOf({ code: order.status })} />}
    </>
  );
}
