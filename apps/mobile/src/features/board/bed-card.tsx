import { type Alert, isSilent, isUnanswered } from '@bedside/clinical/alerts';
import { latenessOf } from '@bedside/clinical/board';
import { latestVitals, nextRound } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import { currentRecords } from '@bedside/clinical/records';
import { type Instant, minutesBetween } from '@bedside/clinical/time';
import type { Staffing } from '@bedside/contract/board';
import type { Chart } from '@bedside/contract/patients';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import PillIcon from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpen } from '../../shell/routes';
import { useNow } from '../../shell/runtime-context';
import { useChart } from '../../sync/use-chart';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { formatDuration, useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { priorityLooks } from '../alerts/alert-pills';
import { t as alertWords } from '../alerts/strings';
import { useAlerts } from '../alerts/use-alerts';
import { News2Pill } from '../observations/vitals/news2-card';
import { SimilarNamePill } from '../patients/patient-banner';
import { RoomPlate } from '../patients/patient-card';
import { t } from './strings';

function ageOf(since: Instant, now: Instant): string {
  return formatDuration(minutesBetween(since, now));
}

export function AgedAlertPill({ alert }: { alert: Alert }): ReactNode {
  const { relative } = useTimes();
  const words = {
    priority: alertWords(`priority.${alert.priority}`),
    // The age follows on the same line, so a trailing period is removed.
    words: alert.words.replace(/\.$/, ''),
    // Non-breaking spaces, so that the age's number cannot wrap next to the reading's.
    age: relative(alert.createdAt).replaceAll(' ', '\u00a0'),
  };
  const look = priorityLooks[alert.priority];
  return isUnanswered(alert) ? (
    <Pill {...look} label={t('alert', words)} />
  ) : (
    <Pill tone={look.tone} icon={Check} label={t('alertInHand', words)} />
  );
}

function VitalsPill({ chart, alerts }: { chart: Chart | undefined; alerts: Alert[] }): ReactNode {
  if (!chart) return <Pill tone="caution" label={t('chartNotLoaded')} />;
  if (!latestVitals(chart.records)) return <Pill label={t('noVitals')} />;
  const newestRecord = currentRecords(chart.records, 'vitals').at(-1);
  const isScoreInAlert = alerts.some(
    ({ type, recordId }) => type === 'news2' && recordId === newestRecord?.id,
  );
  return isScoreInAlert ? null : <News2Pill chart={chart} />;
}

function LatePills({ chart }: { chart: Chart }): ReactNode {
  const [now, { facility }] = [useNow(), useWorkingSet()];
  const [{ doses, round }, next] = [latenessOf(chart, now, facility), nextRound(chart)];
  return (
    <>
      {doses[0] && (
        <Pill
          tone="caution"
          icon={PillIcon}
          label={t('lateDoses', { count: doses.length, age: ageOf(doses[0], now) })}
        />
      )}
      {round && <Pill tone="caution" icon={Clock} label={t('lateRound', { age: ageOf(round, now) })} />}
      {next.state === 'off-unit' && <Pill label={t('offUnit', { place: next.place })} />}
    </>
  );
}

function NurseLine({ patient, staffing }: { patient: Patient; staffing: Staffing }): ReactNode {
  const { nurse, cover } = staffing.assignments.find(({ patientId }) => patientId === patient.id) ?? {};
  const isUnreachable = staffing.unreachable.some(({ id }) => id === (cover ?? nurse)?.id);
  const name =
    nurse && cover
      ? t('covering', { nurse: nurse.displayName, cover: cover.displayName })
      : nurse?.displayName;
  return (
    <Text variant="label" color={name && !isUnreachable ? 'muted' : 'caution'}>
      {name && isUnreachable ? t('phoneUnreachable', { name }) : (name ?? t('noNurse'))}
    </Text>
  );
}

export function BedCard({ patient, staffing }: { patient: Patient; staffing: Staffing }): ReactNode {
  const [open, chart] = [useOpen(), useChart(patient.id).data];
  // A late round has a pill of its own.
  const alerts = useAlerts().filter((alert) => alert.patientId === patient.id && !isSilent(alert));
  return (
    <Card onPress={() => open({ name: 'Chart', params: { patientId: patient.id } })} style={styles.card}>
      <Row top>
        <RoomPlate room={patient.room} />
        <Stack gap="none" grow>
          <Text variant="strong">{patient.name}</Text>
          <Row wrap gap="xs">
            <Row wrap gap="xs" style={styles.firstLine}>
              <NurseLine patient={patient} staffing={staffing} />
              <VitalsPill chart={chart} alerts={alerts} />
            </Row>
            {alerts.map((alert) => (
              <AgedAlertPill key={alert.id} alert={alert} />
            ))}
            {chart && <LatePills chart={chart} />}
            <SimilarNamePill patient={patient} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    paddingHorizontal: space.s + 2,
    paddingVertical: space.s + 2,
  },
  firstLine: { width: '100%', justifyContent: 'space-between' },
});
