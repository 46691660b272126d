import { type Route, routeSchema } from '@bedside/clinical/orders';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, IconButton } from '../../ui/button';
import { Checkbox, ChoiceField, MultiChoiceField } from '../../ui/chips';
import type { InputProps } from '../../ui/field';
import { Bound } from '../../ui/form';
import { Divider, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { DosingFields } from './dosing-fields';
import type { OrderControl } from './order-values';
import { ScheduleFields } from './schedule-fields';
import { emptyStep } from './step-values';
import { t } from './strings';
import { routeLabel } from './wording';

const USUAL_ROUTES: Route[] = ['oral', 'enteral-tube', 'intravenous', 'intramuscular', 'subcutaneous'];
const MOST_STEPS = 20;

export function RouteField({ value, onChange, ...labels }: InputProps<Route[]>): ReactNode {
  const [shown, setShown] = useState(() => [...new Set([...USUAL_ROUTES, ...value])]);
  const options = [
    ...shown.map((route) => ({ value: route, label: routeLabel(route) })),
    ...(shown.length < routeSchema.options.length ? [{ value: null, label: t('moreRoutes') }] : []),
  ];
  const choose = (chosen: (Route | null)[]): void => {
    if (chosen.includes(null)) setShown([...new Set([...shown, ...routeSchema.options])]);
    else onChange(chosen.filter((route) => route !== null));
  };
  return <MultiChoiceField<Route | null> {...labels} options={options} value={value} onChange={choose} />;
}

const sequences = [
  { value: true, label: t('afterPrevious') },
  { value: false, label: t('besidePrevious') },
];

export function StepsFields({ control }: { control: OrderControl }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const last = useWatch({ control, name: 'steps' }).at(-1);
  const addStep = (): void =>
    append({ ...emptyStep, ...last, low: '', high: '', isAfterPrevious: true }, { shouldFocus: false });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Stack key={id}>
          <Divider />
          {fields.length > 1 && (
            <Row>
              <Text variant="heading" role="heading" grow>
                {t('step', { number: index + 1 })}
              </Text>
              <IconButton
                kind="quiet"
                icon={Trash}
                label={t('removeStep', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </Row>
          )}
          {index > 0 && (
            <Bound control={control} name={`steps.${index}.isAfterPrevious`}>
              {(field) => <ChoiceField {...field} label={t('sequence')} options={sequences} />}
            </Bound>
          )}
          <DosingFields control={control} step={`steps.${index}`} />
          <ScheduleFields control={control} step={`steps.${index}`} />
        </Stack>
      ))}
      {fields.length < MOST_STEPS && (
        <Button kind="quiet" icon={Plus} label={t('addStep')} onPress={addStep} />
      )}
      <Divider />
    </>
  );
}

export function DetailFields({
  control,
  isHighAlert,
}: {
  control: OrderControl;
  isHighAlert: boolean;
}): ReactNode {
  const hasEnd = useWatch({ control, name: 'hasEnd' });
  return (
    <>
      <Bound control={control} name="startsAt">
        {(field) => <TimeField {...field} allowsFuture label={t('startsAt')} />}
      </Bound>
      <Stack gap="none">
        <Bound control={control} name="isStat">
          {(field) => <Checkbox {...field} label={t('isStat')} />}
        </Bound>
        {!isHighAlert && (
          <Bound control={control} name="highAlert">
            {(field) => <Checkbox {...field} label={t('needsWitness')} />}
          </Bound>
        )}
        <Bound control={control} name="hasEnd">
          {(field) => <Checkbox {...field} label={t('hasEnd')} />}
        </Bound>
      </Stack>
      {hasEnd && (
        <Bound control={control} name="endsAt">
          {(field) => <TimeField {...field} allowsFuture label={t('endsAt')} />}
        </Bound>
      )}
      <Row top>
        <Bound control={control} name="maxPerDay">
          {(field) => (
            <TextField {...field} grow kind="decimal" label={t('maxPerDay')} hint={t('optional')} />
          )}
        </Bound>
        <Bound control={control} name="maxUnit">
          {(field) => <TextField {...field} grow kind="code" label={t('maxUnit')} />}
        </Bound>
      </Row>
      <Bound control={control} name="windowMinutes">
        {(field) => <TextField {...field} kind="whole" label={t('window')} unit={t('windowUnit')} />}
      </Bound>
      <Bound control={control} name="instructions">
        {(field) => <TextField {...field} kind="note" label={t('instructions')} />}
      </Bound>
    </>
  );
}
