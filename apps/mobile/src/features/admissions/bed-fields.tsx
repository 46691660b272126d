import type { Unit } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useWorkingSet } from '../../sync/use-working-set';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { TextField } from '../../ui/text-field';
import { t } from './strings';

/** The `unitId` and `room` fields of the surrounding `FormProvider`. */
export function BedFields({ units }: { units: Unit[] }): ReactNode {
  const { control } = useFormContext<{ unitId: Id; room: string }>();
  const [unitId, room] = useWatch({ control, name: ['unitId', 'room'] });
  const names = useWorkingSet()
    .census.filter((patient) => patient.unitId === unitId && patient.room === room.trim())
    .map(({ name }) => name)
    .join('; ');
  const options = units.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {units.length > 1 && (
        <Bound control={control} name="unitId">
          {(field) => <ChoiceField {...field} label={t('unit')} options={options} />}
        </Bound>
      )}
      <Bound control={control} name="room">
        {(field) => (
          <TextField {...field} kind="code" label={t('room')} hint={names && t('roomOccupied', { names })} />
        )}
      </Bound>
    </>
  );
}
