import {
  consciousnessLevels,
  consciousnessSchema,
  type Measure,
  measures,
  oxygenNames,
} from '@bedside/clinical/observations';
import Siren from 'lucide-react-native/icons/siren';
import { Fragment, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Bound } from '../../../ui/form';
import { Row, Stack } from '../../../ui/layout';
import { Body, Footer } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { Text } from '../../../ui/text';
import { TimeField } from '../../../ui/time-field';
import { type CareFormProps, CarePrompts, useCareEntry } from '../care-form';
import { optionsOf } from '../fields';
import { t } from '../strings';
import { Keypad } from './keypad';
import { MeasureTile } from './measure-tile';
import { CAN_BE_REAL } from './read-form';
import { useVitalsForm, type VitalsFormState } from './use-vitals-form';

const LONGEST_NUMBER = 7;

const temperatureUnits = (['°C', '°F'] as const).map((value) => ({ value, label: value }));
const oxygenOptions = optionsOf(oxygenNames);
const consciousnessOptions = consciousnessSchema.options.map((value) => ({
  value,
  label: t(`acvpu.${value}`),
  spokenLabel: consciousnessLevels[value].words,
}));

/** Tiles side by side, with their messages right under them. */
function TileRow({ form, row }: { form: VitalsFormState; row: Measure[] }): ReactNode {
  return (
    <Stack gap="xs">
      <Row top>
        {row.map((measure) => (
          <Bound key={measure} control={form.control} name={measure}>
            {(field) => (
              <MeasureTile
                {...field}
                measure={measure}
                unit={measure === 'temperature' ? form.fields.temperatureUnit : measures[measure].unit}
                isActive={measure === form.active}
                wouldAlert={form.wouldAlert(measure)}
                onChange={(text) => form.edit(measure, () => text)}
                onActivate={() => form.activate(measure)}
                onNext={form.next}
              />
            )}
          </Bound>
        ))}
      </Row>
      {row.map((measure) => {
        const error = form.errors[measure];
        return (
          error && (
            <Fragment key={measure}>
              <Text variant="label" color="stop" role="alert">
                {t('fieldProblem', { name: measures[measure].name, problem: error.message ?? '' })}
              </Text>
              {error.type === CAN_BE_REAL && (
                <Button
                  kind="secondary"
                  tone="urgent"
                  icon={Siren}
                  label={t('readingIsReal')}
                  onPress={() => form.confirmAsReal(measure)}
                />
              )}
            </Fragment>
          )
        );
      })}
    </Stack>
  );
}

/** Oxygen and consciousness have no default, since each counts toward NEWS2. A second tap clears either. */
function Switches({ form }: { form: VitalsFormState }): ReactNode {
  const { control } = form;
  return (
    <>
      <Row wrap>
        <Bound control={control} name="oxygen">
          {({ value, onChange }) => (
            <Segmented
              grow
              label={t('oxygen')}
              options={oxygenOptions}
              value={value}
              onChange={(tapped) => {
                const chosen = tapped === value ? null : tapped;
                onChange(chosen);
                if (chosen === 'oxygen') form.activate('oxygenFlow');
                else if (form.active === 'oxygenFlow') form.next();
              }}
            />
          )}
        </Bound>
        <Bound control={control} name="temperatureUnit">
          {({ value, onChange }) => (
            <Segmented
              label={t('temperatureUnit')}
              options={temperatureUnits}
              value={value}
              onChange={(unit) => {
                onChange(unit);
                form.check('temperature');
              }}
            />
          )}
        </Bound>
      </Row>
      {form.fields.oxygen === 'oxygen' && <TileRow form={form} row={['oxygenFlow']} />}
      <Bound control={control} name="consciousness">
        {({ value, onChange }) => (
          <Segmented
            label={t('consciousness')}
            options={consciousnessOptions}
            value={value}
            onChange={(tapped) => onChange(tapped === value ? null : tapped)}
          />
        )}
      </Bound>
    </>
  );
}

export function VitalsForm(props: CareFormProps<'vitals'>): ReactNode {
  const entry = useCareEntry(props);
  const form = useVitalsForm(props, entry);
  return (
    <>
      <Body>
        <Stack gap="s">
          <TileRow form={form} row={['heartRate', 'systolic', 'diastolic']} />
          <TileRow form={form} row={['respiratoryRate', 'spo2', 'temperature']} />
          <Switches form={form} />
          <TileRow form={form} row={['pain', 'glucose', 'weight']} />
        </Stack>
        <TimeField label={t('time')} value={entry.at} onChange={entry.setAt} />
      </Body>
      <Footer>
        <Keypad
          onType={(character) =>
            form.edit(form.active, (text) => (text + character).slice(0, LONGEST_NUMBER))
          }
          onDelete={() => form.edit(form.active, (text) => text.slice(0, -1))}
          onNext={form.next}
          onSave={form.save}
        />
      </Footer>
      <CarePrompts entry={entry} isDirty={form.isDirty} />
    </>
  );
}
