import {
  FACILITY_SETTINGS,
  type FacilitySettings,
  getFacilitySettings,
  saveFacilitySettings,
} from '@bedside/contract/facility';
import { WORKING_SET } from '@bedside/contract/feed';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../shell/runtime-context';
import { useQuery } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Bound, LeaveGuard } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { settingsFormSchema, toFormValues, wardSchedules } from './settings-values';
import { t } from './strings';

function SettingsForm({ settings }: { settings: FacilitySettings }): ReactNode {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const [isDone, setDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(settingsFormSchema),
    defaultValues: toFormValues(settings),
  });

  const saveSettings = handleSubmit(async (values) => {
    await session.call(saveFacilitySettings, values);
    await Promise.all([mutate(FACILITY_SETTINGS), mutate(WORKING_SET)]);
    toast.success(t('saved'));
    setDone(true);
  });

  return (
    <>
      <Body>
        <Bound control={control} name="name">
          {(field) => <TextField {...field} kind="name" label={t('facilityName')} />}
        </Bound>
        <Bound control={control} name="timeZone">
          {(field) => <TextField {...field} kind="code" label={t('timeZone')} hint={t('timeZoneHint')} />}
        </Bound>
        <Section title={t('shifts')}>
          <Row top>
            <Bound control={control} name="shiftTimes.day">
              {(field) => <TextField {...field} grow kind="whole" label={t('dayShift')} selectTextOnFocus />}
            </Bound>
            <Bound control={control} name="shiftTimes.night">
              {(field) => (
                <TextField {...field} grow kind="whole" label={t('nightShift')} selectTextOnFocus />
              )}
            </Bound>
          </Row>
        </Section>
        <Section title={t('wardTimes')}>
          <Text variant="caption" color="muted">
            {t('wardTimesHelp')}
          </Text>
          {wardSchedules.map((schedule) => (
            <Bound key={schedule} control={control} name={`wardTimes.${schedule}`}>
              {(field) => <TextField {...field} kind="code" label={t(`ward.${schedule}`)} />}
            </Bound>
          ))}
        </Section>
      </Body>
      <Footer>
        <Button label={t('save')} onPress={saveSettings} />
      </Footer>
      <LeaveGuard isDirty={formState.isDirty} isDone={isDone} />
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const query = useQuery(FACILITY_SETTINGS, getFacilitySettings, {});
  return (
    <Screen requiresNetwork>
      <Header title={t('settings')} />
      <Loaded query={query}>{(settings) => <SettingsForm settings={settings} />}</Loaded>
    </Screen>
  );
}
