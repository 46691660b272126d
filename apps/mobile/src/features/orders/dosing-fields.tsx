import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { Button, IconButton } from '../../ui/button';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { Row } from '../../ui/layout';
import { ReasonField } from '../../ui/reason-field';
import { TextField } from '../../ui/text-field';
import { Folded } from './folded';
import type { OrderControl } from './order-values';
import { emptyRow, type StepValues } from './step-values';
import { t } from './strings';

export interface StepProps {
  control: OrderControl;
  step: `steps.${number}`;
}

const MOST_ROWS = 20;

const kinds = (['amount', 'per-kilogram', 'sliding-scale', 'infusion'] as const).map((value) => ({
  value,
  label: t(`kind.${value}`),
}));

const usualUnits = {
  amount: ['mg', 'mcg', 'g', 'units', 'mL', 'mEq', 'tablet'],
  'per-kilogram': ['mg', 'mcg', 'units', 'mL'],
  infusion: ['mL/h', 'mg/h', 'units/h', 'mcg/kg/min'],
};

function ScaleFields({ control, step }: StepProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: `${step}.rows` });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Row key={id} top>
          <Bound control={control} name={`${step}.rows.${index}.fromGlucose`}>
            {(field) => <TextField {...field} grow kind="whole" label={t('fromGlucose')} unit="mg/dL" />}
          </Bound>
          <Bound control={control} name={`${step}.rows.${index}.dose`}>
            {(field) => <TextField {...field} grow kind="decimal" label={t('give')} unit="units" />}
          </Bound>
          <Row style={{ alignSelf: 'center', paddingTop: 22 }}>
            <IconButton
              kind="quiet"
              icon={X}
              label={t('removeRow', { number: index + 1 })}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
        </Row>
      ))}
      {fields.length < MOST_ROWS && (
        <Button kind="secondary" icon={Plus} label={t('addRow')} onPress={() => append(emptyRow)} />
      )}
      <Bound control={control} name={`${step}.toGlucose`}>
        {(field) => <TextField {...field} kind="whole" label={t('toGlucose')} unit="mg/dL" />}
      </Bound>
    </>
  );
}

export function DosingFields({ control, step }: StepProps): ReactNode {
  const { value: kind, onChange: setKind } = useController({ control, name: `${step}.kind` }).field;
  const { onChange: setUnit } = useController({ control, name: `${step}.unit` }).field;
  const choose = (chosen: StepValues['kind']): void => {
    if ((chosen === 'infusion') !== (kind === 'infusion')) setUnit('');
    setKind(chosen);
  };
  return (
    <>
      <Folded label={t('kind')} answer={t(`kind.${kind}`)}>
        <ChoiceField label={t('kind')} options={kinds} value={kind} onChange={choose} />
      </Folded>
      {kind === 'sliding-scale' ? (
        <ScaleFields control={control} step={step} />
      ) : (
        <>
          <Row top>
            <Bound control={control} name={`${step}.low`}>
              {(field) => <TextField {...field} grow kind="decimal" label={t(`low.${kind}`)} />}
            </Bound>
            <Bound control={control} name={`${step}.high`}>
              {(field) => <TextField {...field} grow kind="decimal" label={t('high')} />}
            </Bound>
          </Row>
          <Bound control={control} name={`${step}.unit`}>
            {(field) => (
              <Folded label={t('unit')} answer={field.value} error={field.error}>
                <ReasonField
                  key={kind}
                  {...field}
                  label={t('unit')}
                  otherLabel={t('otherUnit')}
                  reasons={usualUnits[kind]}
                />
              </Folded>
            )}
          </Bound>
        </>
      )}
    </>
  );
}
