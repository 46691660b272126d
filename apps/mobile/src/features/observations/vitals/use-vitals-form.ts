import {
  evaluateVitals,
  isEmptySet,
  limitsFor,
  type Measure,
  measureNames,
  measures,
  priorityOf,
  type Vitals,
  writeMeasure,
} from '@bedside/clinical/observations';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';
import { signal } from '../../../platform/signal';
import { Explained } from '../../../ui/explain';
import { useTimes } from '../../../ui/format';
import { useCallForHelp } from '../../alerts/use-call-for-help';
import { type CareEntry, type CareFormProps, warnOfInvalid } from '../care-form';
import { t } from '../strings';
import { readFields, toFields, type VitalsFields, vitalsResolver } from './read-form';

export interface VitalsFormState extends Pick<VitalsFields, 'oxygen' | 'temperatureUnit'> {
  control: Control<VitalsFields, unknown, Vitals>;
  errors: FieldErrors<VitalsFields>;
  isDirty: boolean;
  /** The field that the keypad types into. */
  active: Measure;
  activate: (measure: Measure) => void;
  next: () => void;
  edit: (measure: Measure, change: (text: string) => string) => void;
  toggleOxygen: (tapped: VitalsFields['oxygen']) => void;
  setTemperatureUnit: (unit: VitalsFields['temperatureUnit']) => void;
  wouldAlert: (measure: Measure) => boolean;
  confirmAsReal: (measure: Measure) => Promise<void>;
  save: () => Promise<unknown>;
}

export function useVitalsForm(
  { chart, original }: CareFormProps<'vitals'>,
  entry: CareEntry,
): VitalsFormState {
  const [{ now, zone }, callForHelp] = [useTimes(), useCallForHelp()];
  const [active, setActive] = useState<Measure>('heartRate');
  const limits = limitsFor(chart, entry.at ?? now, zone);
  const form = useForm({ defaultValues: toFields(original?.body), resolver: vitalsResolver(limits) });
  const { control, formState } = form;
  const fields = useWatch({ control, compute: (all: VitalsFields) => all });
  const { oxygen, temperatureUnit } = fields;
  const reading = readFields(fields, limits);

  // A number is judged when the nurse leaves it: half of "120" would otherwise be refused as it is typed.
  const check = (measure: Measure): void =>
    void form.trigger(measureNames.filter((other) => other === measure || formState.errors[other]));

  const activate = (measure: Measure): void => {
    if (measure !== active) check(active);
    setActive(measure);
    form.setFocus(measure);
  };

  const next = (): void => {
    const order = measureNames.filter((measure) => measure !== 'oxygenFlow' || oxygen === 'oxygen');
    activate(order[order.indexOf(active) + 1] ?? 'heartRate');
  };

  const edit: VitalsFormState['edit'] = (measure, change) => {
    form.setValue(measure, change(form.getValues(measure)), { shouldDirty: true });
    form.clearErrors(measure);
    if (form.getValues('oxygenFlow')) form.setValue('oxygen', 'oxygen');
  };

  const toggleOxygen: VitalsFormState['toggleOxygen'] = (tapped) => {
    form.setValue('oxygen', tapped === oxygen ? null : tapped, { shouldDirty: true });
    edit('oxygenFlow', () => '');
  };

  const setTemperatureUnit: VitalsFormState['setTemperatureUnit'] = (unit) => {
    form.setValue('temperatureUnit', unit);
    check('temperature');
  };

  const wouldAlert = (measure: Measure): boolean =>
    measure !== active && !reading.errors[measure] && priorityOf(measure, reading.vitals, limits) !== null;

  const confirmAsReal = async (measure: Measure): Promise<void> => {
    const value = reading.vitals[measure];
    if (value === undefined) return;
    // Help is called at once, and does not wait for the rest of the set.
    const note = t('confirmedReading', { name: measures[measure].name, value: writeMeasure(measure, value) });
    await callForHelp({ patientId: chart.patient.id, note });
    form.setValue('confirmed', { ...form.getValues('confirmed'), [measure]: value });
    check(measure);
  };

  const save = form.handleSubmit(async (body) => {
    if (isEmptySet(body)) throw new Explained(t('emptySet'));
    const [worst] = evaluateVitals(body, limits);
    const saved = t('saved', { what: t('vitals') });
    await entry.save({ kind: 'vitals', body }, worst ? `${saved}. ${worst.words}` : saved);
    if (worst) signal('caution');
  }, warnOfInvalid);

  const { errors, isDirty } = formState;
  return {
    control,
    oxygen,
    temperatureUnit,
    errors,
    isDirty,
    active,
    activate,
    next,
    edit,
    toggleOxygen,
    setTemperatureUnit,
    wouldAlert,
    confirmAsReal,
    save,
  };
}
