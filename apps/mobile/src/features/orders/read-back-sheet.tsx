import { checkAllergies, type Drug } from '@bedside/clinical/drugs';
import {
  type Draft,
  type EnteredOrder,
  scheduledDoses,
  soleSchedule,
  type Spelling,
  spellingKindSchema,
} from '@bedside/clinical/orders';
import { allergyList } from '@bedside/clinical/patients';
import { addHours } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/chips';
import { useTimes } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormulary } from '../formulary/use-formulary';
import { OrderSummary } from './order-summary';
import { t } from './strings';

export type SaveOrder = (order: EnteredOrder, remember: Spelling['kind'][]) => Promise<unknown>;

interface ReadBackProps {
  chart: Chart;
  order: EnteredOrder;
  drug: Drug;
  unknown: Draft['unknown'];
  onSave: SaveOrder;
  onClose: () => void;
}

const YEAR_HOURS = 366 * 24;

function FirstDose({ order: { phases } }: { order: EnteredOrder }): ReactNode {
  const { now, zone, when } = useTimes();
  if (phases.some(({ schedule }) => schedule.kind === 'as-needed' || schedule.kind === 'continuous'))
    return null;
  const span = { from: addHours(now, -24), to: addHours(now, YEAR_HOURS) };
  const [first] = scheduledDoses({ phases, firstSeenAt: now, pauses: [] }, span, zone);
  return first ? (
    <Text variant="strong" color="action">
      {t('firstDose', { when: when(first.dueAt) })}
    </Text>
  ) : (
    <Notice tone="caution" title={t('noDose')} message={t('noDoseHelp')} />
  );
}

function Warnings({ chart, order, drug }: Pick<ReadBackProps, 'chart' | 'order' | 'drug'>): ReactNode {
  const { terms } = useFormulary();
  const allergies = checkAllergies(
    allergyList(chart.patient, chart.records),
    [{ name: order.drugName, drug }],
    terms,
  );
  const names = drug.ingredients.map(({ name }) => name);
  const alike = chart.orders.filter(
    (other) =>
      other.status === 'active' &&
      !other.review &&
      other.drug.ingredients.some(({ name }) => names.includes(name)),
  );
  return (
    <>
      {allergies.result === 'stop' && (
        <Notice tone="stop" title={t('allergyStop')} message={t('allergyStopHelp')} />
      )}
      {allergies.result === 'caution' && <Notice tone="caution" title={t('allergyCaution')} />}
      {alike.length > 0 && (
        <Notice
          tone="caution"
          title={t('alreadyOrdered')}
          message={alike.map(({ drugName }) => drugName).join('\n')}
        />
      )}
    </>
  );
}

/** Says the order back before it is saved, as a nurse does with one taken by phone. */
export function ReadBackSheet({ chart, order, drug, unknown, onSave, onClose }: ReadBackProps): ReactNode {
  const teachable = spellingKindSchema.options.filter(
    (kind) => unknown[kind] && (kind === 'route' || soleSchedule(order)),
  );
  const [remember, setRemember] = useState(teachable);
  return (
    <Sheet
      title={t('readBack')}
      onClose={onClose}
      footer={<Button label={t('save')} onPress={() => onSave(order, remember)} />}
    >
      <Text variant="strong">{chart.patient.name}</Text>
      <Warnings chart={chart} order={order} drug={drug} />
      <Card>
        <OrderSummary order={order} />
        {order.instructions ? <Text variant="caption">{order.instructions}</Text> : null}
        <FirstDose order={order} />
      </Card>
      {teachable.map((kind) => (
        <Checkbox
          key={kind}
          label={t(`remember.${kind}`, { spelling: unknown[kind] ?? '' })}
          value={remember.includes(kind)}
          onChange={(isOn) =>
            setRemember(isOn ? [...remember, kind] : remember.filter((other) => other !== kind))
          }
        />
      ))}
    </Sheet>
  );
}
