import { isHighAlert, readDrug } from '@bedside/clinical/drugs';
import { type EnteredOrder, lacksDrug, type MedOrder } from '@bedside/clinical/orders';
import type { Chart } from '@bedside/contract/patients';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Bound, LeaveGuard } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useFormulary } from '../formulary/use-formulary';
import { DrugFields } from './drug-fields';
import { Folded } from './folded';
import { DetailFields, RouteField, StepsFields } from './order-fields';
import { emptyOrder, orderResolver, reviewValues } from './order-values';
import { ReadBackSheet, type SaveOrder } from './read-back-sheet';
import { t } from './strings';
import { writeRoutes } from './wording';

interface OrderFormProps {
  chart: Chart;
  /** The order to complete. Without it the form enters a new one. */
  reviewed?: MedOrder;
  onSave: SaveOrder;
}

/** Its children stand above the fields. */
export function OrderForm({
  chart,
  reviewed,
  onSave,
  children,
}: PropsWithChildren<OrderFormProps>): ReactNode {
  const { facility } = useWorkingSet();
  const { clock } = useRuntime();
  const { terms } = useFormulary();
  const { control, handleSubmit, formState } = useForm({
    resolver: orderResolver(facility, () => clock.now()),
    defaultValues: reviewed ? reviewValues(reviewed, facility) : emptyOrder,
  });
  const [checked, setChecked] = useState<EnteredOrder | null>(null);
  const [isSaved, setSaved] = useState(false);
  const [drugName, routes] = useWatch({ control, name: ['drugName', 'routes'] });
  const namesDrug = !reviewed || lacksDrug(reviewed);
  const drug = namesDrug ? readDrug(drugName, terms) : reviewed.drug;

  const save: SaveOrder = async (order, remember) => {
    await onSave(order, remember);
    toast.success(t('saved'));
    setChecked(null);
    setSaved(true);
  };

  return (
    <>
      <Body>
        {children}
        {namesDrug && <DrugFields control={control} />}
        <Bound control={control} name="routes">
          {(field) => (
            <Folded label={t('routes')} answer={writeRoutes(field.value)}>
              <RouteField {...field} label={t('routes')} />
            </Folded>
          )}
        </Bound>
        <StepsFields control={control} />
        <DetailFields control={control} isHighAlert={isHighAlert({ ...drug, routes }, terms)} />
      </Body>
      <Footer>
        {Object.keys(formState.errors).length > 0 && (
          <Text variant="label" color="stop" center>
            {t('incomplete')}
          </Text>
        )}
        <Button label={t('check')} onPress={handleSubmit((order) => setChecked(order))} />
      </Footer>
      {checked && (
        <ReadBackSheet
          chart={chart}
          order={checked}
          drug={drug}
          unknown={reviewed?.review?.draft?.unknown ?? {}}
          onSave={save}
          onClose={() => setChecked(null)}
        />
      )}
      <LeaveGuard isDirty={formState.isDirty} isDone={isSaved} />
    </>
  );
}
