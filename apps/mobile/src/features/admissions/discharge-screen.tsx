import { getPatientVersion } from '@bedside/clinical/admissions';
import { isSilent } from '@bedside/clinical/alerts';
import type { Patient } from '@bedside/clinical/patients';
import { dischargePatient } from '@bedside/contract/admissions';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { useFeatures } from '../../shell/feature';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard, Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useAlerts } from '../alerts/use-alerts';
import { AgedAlertPill } from '../board/bed-card';
import { PatientScreen } from '../patients/patient-screen';
import { t } from './strings';

function UnresolvedAlerts({ patient }: { patient: Patient }): ReactNode {
  const alerts = useAlerts().filter((alert) => alert.patientId === patient.id && !isSilent(alert));
  if (alerts.length === 0) return null;
  return (
    <Section title={t('unresolvedAlerts')}>
      <Row wrap gap="xs">
        {alerts.map((alert) => (
          <AgedAlertPill key={alert.id} alert={alert} />
        ))}
      </Row>
    </Section>
  );
}

function DueTasks({ chart }: { chart: Chart }): ReactNode {
  const [workingSet, open, { now, when }] = [useWorkingSet(), useOpen(), useTimes()];
  const tasks = useFeatures()
    .flatMap((feature) => feature.tasks?.(chart, now, workingSet) ?? [])
    .filter(({ kind, dueAt }) => kind !== 'round' && dueAt <= now);
  if (tasks.length === 0) return null;
  return (
    <Section title={t('stillOpen')}>
      {tasks.map(({ key, title, dueAt, destination }) => (
        <LinkCard key={key} title={title} detail={when(dueAt)} onPress={() => open(destination)} />
      ))}
    </Section>
  );
}

export function DischargeScreen({ route, navigation }: ScreenProps<'DischargePatient'>): ReactNode {
  const { session } = useRuntime();
  const submitDischarge = async (patient: Patient): Promise<void> => {
    await session.call(dischargePatient, { patientId: patient.id, version: getPatientVersion(patient) });
    toast.success(t('discharged'));
    navigation.popToTop();
  };
  return (
    <PatientScreen requiresNetwork patientId={route.params.patientId} title={t('title.discharge')}>
      {(chart) => (
        <>
          <Body>
            <UnresolvedAlerts patient={chart.patient} />
            <Notice tone="caution" title={t('dischargeWarning')} message={t('dischargeWarningHelp')} />
            <DueTasks chart={chart} />
          </Body>
          <Footer>
            <Button label={t('discharge')} onPress={() => submitDischarge(chart.patient)} />
          </Footer>
        </>
      )}
    </PatientScreen>
  );
}
