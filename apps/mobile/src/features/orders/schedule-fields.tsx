import { WEEKDAY_NAMES } from '@bedside/clinical/orders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWorkingSet } from '../../sync/use-working-set';
import { ChoiceField, MultiChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { Row } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import type { StepProps } from './dosing-fields';
import { Folded } from './folded';
import { wardSchedules } from './step-values';
import { t } from './strings';

const schedules = (['once', ...wardSchedules, 'interval', 'clock', 'as-needed'] as const).map((value) => ({
  value,
  label: t(`schedule.${value}`),
}));
const everyUnits = (['hours', 'minutes'] as const).map((value) => ({ value, label: t(value) }));
const weekdays = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));
const lengths = (['open', 'days', 'doses'] as const).map((value) => ({ value, label: t(`lasts.${value}`) }));

function IntervalFields({ control, step, label }: StepProps & { label: string }): ReactNode {
  return (
    <Row top>
      <Bound control={control} name={`${step}.every`}>
        {(field) => <TextField {...field} grow kind="whole" label={label} />}
      </Bound>
      <Bound control={control} name={`${step}.everyUnit`}>
        {(field) => <ChoiceField {...field} label={t('everyUnit')} options={everyUnits} />}
      </Bound>
    </Row>
  );
}

function ClockFields({ control, step }: StepProps): ReactNode {
  const chosenDays = useWatch({ control, name: `${step}.weekdays` });
  return (
    <>
      <Bound control={control} name={`${step}.times`}>
        {(field) => <TextField {...field} kind="code" label={t('times')} hint={t('timesHint')} />}
      </Bound>
      <Bound control={control} name={`${step}.weekdays`}>
        {(field) => <MultiChoiceField {...field} label={t('weekdays')} options={weekdays} />}
      </Bound>
      {chosenDays.length === 0 && (
        <Bound control={control} name={`${step}.everyDays`}>
          {(field) => <TextField {...field} kind="whole" label={t('everyDays')} hint={t('everyDaysHint')} />}
        </Bound>
      )}
    </>
  );
}

function AsNeededFields({ control, step }: StepProps): ReactNode {
  return (
    <>
      <Bound control={control} name={`${step}.indication`}>
        {(field) => <TextField {...field} label={t('indication')} />}
      </Bound>
      <IntervalFields control={control} step={step} label={t('apart')} />
      <Bound control={control} name={`${step}.maxDosesPerDay`}>
        {(field) => <TextField {...field} kind="whole" label={t('maxDosesPerDay')} />}
      </Bound>
    </>
  );
}

export function ScheduleFields({ control, step }: StepProps): ReactNode {
  const { wardTimes } = useWorkingSet().facility;
  const [kind, chosen, lasts] = useWatch({
    control,
    name: [`${step}.kind`, `${step}.schedule`, `${step}.lasts`],
  });
  const schedule = kind === 'infusion' ? 'continuous' : chosen;
  const usual = wardSchedules.find((name) => name === schedule);
  const hint = usual && t('atTimes', { times: wardTimes[usual].join(', ') });
  const lengthOptions = lengths.filter(({ value }) => schedule !== 'continuous' || value !== 'doses');
  return (
    <>
      {schedule !== 'continuous' && (
        <Bound control={control} name={`${step}.schedule`}>
          {(field) => (
            <Folded
              label={t('schedule')}
              answer={schedule ? t(`schedule.${schedule}`) : ''}
              error={field.error}
            >
              <ChoiceField {...field} label={t('schedule')} hint={hint} options={schedules} />
            </Folded>
          )}
        </Bound>
      )}
      {schedule === 'interval' && <IntervalFields control={control} step={step} label={t('every')} />}
      {schedule === 'clock' && <ClockFields control={control} step={step} />}
      {schedule === 'as-needed' && <AsNeededFields control={control} step={step} />}
      {schedule !== 'once' && schedule !== null && (
        <>
          <Bound control={control} name={`${step}.lasts`}>
            {(field) => <ChoiceField {...field} label={t('lasts')} options={lengthOptions} />}
          </Bound>
          {lasts !== 'open' && (
            <Bound control={control} name={`${step}.length`}>
              {(field) => <TextField {...field} kind="whole" label={t(`length.${lasts}`)} />}
            </Bound>
          )}
        </>
      )}
    </>
  );
}
