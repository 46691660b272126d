import {
  consciousnessLevels,
  consciousnessSchema,
  type Measure,
  measures,
  oxygenNames,
} from '@bedside/clinical/observations';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/button';
import { Bound } from '../../../ui/form';
import { Row, Stack } from '../../../ui/layout';
import { Body, Footer } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TimeField } from '../../../ui/time-field';
import { type CareFormProps, CarePrompts, useCareEntry } from '../care-form';
import { t } from '../strings';
import { Keypad } from './keypad';
import { MeasureTile } from './measure-tile';
import { CAN_BE_REAL } from './read-form';
import { useVitalsForm, type VitalsFormState } from './use-vitals-form';

const LONGEST_NUMBER = 7;

const temperatureUnits = (['°C', '°F'] as const).map((value) => ({ value, label: value }));
const oxygenOptions = [
  { value: 'air', label: t('cell.air'), spokenLabel: oxygenNames.air },
  { value: 'oxygen', label: t('oxygen'), spokenLabel: oxygenNames.oxygen },
] as const;
const consciousnessOptions = consciousnessSchema.options.map((value) => ({
  value,
  label: t(`acvpu.${value}`),
  spokenLabel: consciousnessLevels[value].words,
}));

interface PartProps {
  form: VitalsFormState;
  measure: Measure;
}

function Tile({ form, measure }: PartProps): ReactNode {
  return (
    <Bound control={form.control} name={measure}>
      {(field) => (
        <MeasureTile
          {...field}
          measure={measure}
          unit={measure === 'temperature' ? form.temperatureUnit : measures[measure].unit}
          isActive={measure === form.active}
          wouldAlert={form.wouldAlert(measure)}
          onChange={(text) => form.edit(measure, () => text)}
          onActivate={() => form.activate(measure)}
          onNext={form.next}
        />
      )}
    </Bound>
  );
}

function Message({ form, measure }: PartProps): ReactNode {
  const error = form.errors[measure];
  if (!error?.message) return null;
  return (
    <>
      <Text variant="label" color="stop" role="alert">
        {t('fieldProblem', { name: measures[measure].name, problem: error.message })}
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
    </>
  );
}

/** Tiles side by side, with their messages right under them. */
function TileRow({ form, row }: { form: VitalsFormState; row: Measure[] }): ReactNode {
  return (
    <Stack gap="xs">
      <Row top wrap>
        {row.map((measure) => (
          <Tile key={measure} form={form} measure={measure} />
        ))}
      </Row>
      {row.map((measure) => (
        <Message key={measure} form={form} measure={measure} />
      ))}
    </Stack>
  );
}

/** Oxygen and consciousness have no default, since each counts toward NEWS2. A second tap clears either. */
function Switches({ form }: { form: VitalsFormState }): ReactNode {
  return (
    <>
      <Row wrap>
        <Segmented
          variant="field"
          label={t('breathing')}
          options={oxygenOptions}
          value={form.oxygen}
          onChange={form.toggleOxygen}
        />
        <Tile form={form} measure="oxygenFlow" />
        <Segmented
          variant="field"
          label={t('temperatureUnit')}
          options={temperatureUnits}
          value={form.temperatureUnit}
          onChange={form.setTemperatureUnit}
        />
      </Row>
      <Message form={form} measure="oxygenFlow" />
      <Bound control={form.control} name="consciousness">
        {({ value, onChange }) => (
          <Segmented
            variant="field"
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
  const [isTiming, setTiming] = useState(false);
  return (
    <>
      <Body>
        <Stack gap="s">
          <TileRow form={form} row={['heartRate', 'systolic', 'diastolic']} />
          <TileRow form={form} row={['respiratoryRate', 'spo2', 'temperature']} />
          <Switches form={form} />
          <TileRow form={form} row={['pain', 'glucose', 'weight']} />
        </Stack>
      </Body>
      <Footer>
        <Keypad
          onType={(character) =>
            form.edit(form.active, (text) => (text + character).slice(0, LONGEST_NUMBER))
          }
          onDelete={() => form.edit(form.active, (text) => text.slice(0, -1))}
          at={entry.at}
          onTime={() => setTiming(true)}
          onNext={form.next}
          onSave={form.save}
        />
      </Footer>
      {isTiming && (
        <Sheet title={t('time')} onClose={() => setTiming(false)}>
          <TimeField
            label={t('takenAt')}
            value={entry.at}
            onChange={(at) => {
              entry.setAt(at);
              setTiming(false);
            }}
          />
        </Sheet>
      )}
      <CarePrompts entry={entry} isDirty={form.isDirty} />
    </>
  );
}
