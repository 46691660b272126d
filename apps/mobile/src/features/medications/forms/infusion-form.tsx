import { reasonSchema } from '@bedside/clinical/fields';
import {
  aboutOrder,
  checkFreshness,
  checkRate,
  infusionsInPlace,
  orderedRate,
  rateNeedsWitness,
  type Witnessed,
  witnessSubject,
} from '@bedside/clinical/medications';
import type { FactBodies } from '@bedside/clinical/records';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../../shell/runtime-context';
import { ChoiceField } from '../../../ui/chips';
import { LeaveGuard } from '../../../ui/form';
import { ReasonField } from '../../../ui/reason-field';
import { Body } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { useSaveOrCorrect } from '../../corrections/use-save-or-correct';
import { writeRange } from '../../orders/wording';
import { useBand } from '../../patients/identification';
import { typedAmountSchema } from '../dose-fields';
import { headlineOf } from '../finding-words';
import { FreshnessNotice } from '../freshness-notice';
import { InfusionPills } from '../in-place-pills';
import { OrderCard } from '../order-card';
import { Instructions } from '../order-context';
import { chips, t } from '../strings';
import { useSituation } from '../use-situation';
import { WitnessButton } from '../witness-button';
import { writeAmount } from '../wording';
import { BandedFooter, type OrderFormProps, orderScreen } from './order-form';

type Change = FactBodies['infusion-change'];
type RateChange = Extract<Change, { rate: unknown }>;

/** The fields for a rate and, once they hold one that the order allows, the rate with its witness. */
function useRateEntry(
  { chart, order }: OrderFormProps,
  recordId: string,
): { fields: ReactNode; isDirty: boolean; entered: Pick<RateChange, 'rate' | 'witness'> | null } {
  const { clock } = useRuntime();
  const { situation } = useSituation(chart);
  const [typed, setTyped] = useState('');
  const [witnessed, setWitnessed] = useState<Witnessed>();

  const range = orderedRate(order, situation.now);
  const { data: value, error } = typedAmountSchema.safeParse(typed);
  const rate = range && value ? { value, unit: range.unit } : null;
  const [stop] = rate ? checkRate(order, rate, situation) : [];
  const subject =
    rate && !stop && rateNeedsWitness(order, situation) ? witnessSubject(recordId, order.id, rate) : null;
  const witness = witnessed?.subject === subject ? witnessed.witness : null;
  const isFresh = checkFreshness(chart, { now: situation.now, isVerified: clock.isVerified }).length === 0;
  const problem = stop && (stop.code === 'wrong-dose' ? t('rateDiffers') : headlineOf(stop));

  const fields = (
    <>
      <FreshnessNotice chart={chart} />
      <TextField
        kind="decimal"
        label={t('rate')}
        unit={range?.unit}
        hint={range ? t('orderedAmount', { amount: writeRange(range) }) : undefined}
        error={typed ? (error?.issues[0]?.message ?? problem) : undefined}
        value={typed}
        onChange={setTyped}
      />
      {rate && subject && (
        <WitnessButton
          patient={chart.patient}
          order={order}
          what={writeAmount(rate)}
          subject={subject}
          witnessed={witnessed}
          onWitness={setWitnessed}
        />
      )}
      <Instructions order={order} chart={chart} />
    </>
  );
  return {
    fields,
    isDirty: typed !== '',
    entered: rate && !stop && isFresh && (!subject || witness) ? { rate, witness } : null,
  };
}

function InfusionForm(props: OrderFormProps): ReactNode {
  const { chart, order } = props;
  const { patientId } = order;
  const { newId, clock } = useRuntime();
  const band = useBand(patientId);
  const { save, isSaved } = useSaveOrCorrect(undefined);
  const [id] = useState(newId);
  const [reason, setReason] = useState('');
  const rate = useRateEntry(props, id);

  const infusion = infusionsInPlace(chart).find((each) => each.order.id === order.id);
  const mayRun = order.status === 'active' && orderedRate(order, clock.now()) !== null;
  const possible: Change['change'][] = infusion?.isPaused ? ['resume', 'stop'] : ['rate', 'pause', 'stop'];
  const offered = mayRun ? possible : possible.slice(1);
  const [chosen, setChosen] = useState(mayRun ? possible[0] : undefined);
  const change = offered.find((each) => each === chosen) ?? 'stop';
  const choose = (next: Change['change']): void => {
    setChosen(next);
    setReason('');
  };

  const isRate = change === 'rate' || change === 'resume';
  const body: Change | null = isRate
    ? rate.entered && { ...aboutOrder(order), change, ...rate.entered }
    : reasonSchema.safeParse(reason).success
      ? { ...aboutOrder(order), change, reason }
      : null;
  return (
    <>
      <Body>
        <OrderCard order={order}>
          <InfusionPills chart={chart} order={order} />
        </OrderCard>
        <ChoiceField
          label={t('whatHappened')}
          options={offered.map((value) => ({ value, label: t(`change.${value}`) }))}
          value={change}
          onChange={choose}
        />
        {isRate ? (
          rate.fields
        ) : (
          <ReasonField
            key={change}
            label={t('reason')}
            reasons={chips(`reasons.${change}`)}
            value={reason}
            onChange={setReason}
          />
        )}
      </Body>
      <BandedFooter
        chart={chart}
        disabled={!body || !infusion}
        onSave={() => body && save({ kind: 'infusion-change', id, patientId, band, body }, t('saved'))}
      />
      <LeaveGuard isDirty={rate.isDirty || reason !== ''} isDone={isSaved} />
    </>
  );
}

export const InfusionChangeScreen = orderScreen(t('infusion'), InfusionForm);
