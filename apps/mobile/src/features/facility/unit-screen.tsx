import {
  addUnit,
  getUnitSettings,
  printTestLabel,
  UNIT_SETTINGS,
  unitFieldsSchema,
  type UnitSettings,
  updateUnit,
} from '@bedside/contract/facility';
import { WORKING_SET } from '@bedside/contract/feed';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSWRConfig } from 'swr';
import { z } from 'zod';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useQuery } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { blankToNull, Bound, LeaveGuard } from '../../ui/form';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t } from './strings';

const formSchema = unitFieldsSchema.extend({
  externalId: blankToNull.pipe(unitFieldsSchema.shape.externalId),
  printerAddress: blankToNull.pipe(unitFieldsSchema.shape.printerAddress),
  version: z.int(),
});

function UnitForm({ unit }: { unit: UnitSettings | undefined }): ReactNode {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const [isDone, setDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: unit?.name ?? '',
      externalId: unit?.externalId ?? '',
      printerAddress: unit?.printerAddress ?? '',
      version: unit?.version ?? 0,
    },
  });

  const saveUnit = handleSubmit(async ({ version, ...fields }) => {
    if (unit) await session.call(updateUnit, { ...fields, version, unitId: unit.id });
    else await session.call(addUnit, fields);
    await Promise.all([mutate(UNIT_SETTINGS), mutate(WORKING_SET)]);
    toast.success(t('saved'));
    setDone(true);
  });
  const testPrinter = async ({ id }: UnitSettings): Promise<void> => {
    await session.call(printTestLabel, { unitId: id });
    toast.success(t('testSent'));
  };

  return (
    <>
      <Body>
        <Bound control={control} name="name">
          {(field) => <TextField {...field} kind="name" label={t('unitName')} />}
        </Bound>
        <Bound control={control} name="externalId">
          {(field) => <TextField {...field} kind="code" label={t('location')} hint={t('locationHint')} />}
        </Bound>
        <Bound control={control} name="printerAddress">
          {(field) => <TextField {...field} kind="url" label={t('printer')} hint={t('printerHint')} />}
        </Bound>
        {unit?.printerAddress && !formState.dirtyFields.printerAddress ? (
          <Button kind="secondary" label={t('printTest')} onPress={() => testPrinter(unit)} />
        ) : null}
      </Body>
      <Footer>
        <Button label={t('save')} onPress={saveUnit} />
      </Footer>
      <LeaveGuard isDirty={formState.isDirty} isDone={isDone} />
    </>
  );
}

export function UnitScreen({ route: { params } }: ScreenProps<'UnitSettings'>): ReactNode {
  const query = useQuery(UNIT_SETTINGS, getUnitSettings, {});
  return (
    <Screen requiresNetwork>
      <Header title={t(params.unitId ? 'editUnit' : 'newUnit')} />
      <Loaded query={query}>
        {({ units }) => <UnitForm unit={units.find(({ id }) => id === params.unitId)} />}
      </Loaded>
    </Screen>
  );
}
