import { addendaTo } from '@bedside/clinical/corrections';
import type { Id } from '@bedside/clinical/fields';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../shell/routes';
import { Card, Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Body } from '../../ui/screen';
import { Unloaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { PatientScreen } from '../patients/patient-screen';
import { DeliveryState, RecordCard, useRecordViews } from '../records/record-card';
import { RecordActions } from './record-actions';
import { t } from './strings';
import { useVersions } from './use-versions';

function Content({ version, isStruck }: { version: ChartRecord; isStruck: boolean }): ReactNode {
  const { correction, flags } = version;
  const { title, detail } = useRecordViews()(version.kind).describe(version);
  return (
    <Stack gap="xs">
      <Text variant="heading" style={isStruck && styles.struck}>
        {title}
      </Text>
      {detail ? <Text style={isStruck && styles.struck}>{detail}</Text> : null}
      <Row wrap gap="xs">
        {correction && (
          <Pill
            label={t(correction.enteredInError ? 'withdrawn' : 'corrected', { reason: correction.reason })}
          />
        )}
        {flags.map(({ message }) => (
          <Pill key={message} tone="caution" icon={Flag} label={message} />
        ))}
      </Row>
    </Stack>
  );
}

function NewestVersion({ version }: { version: ChartRecord }): ReactNode {
  const { when } = useTimes();
  const particulars = [
    [t('occurredAt'), when(version.occurredAt)],
    [t('documentedAt'), when(version.documentedAt)],
    [t('receivedAt'), version.receivedAt ? when(version.receivedAt) : t('notYet')],
    [t('author'), version.userName],
  ];
  return (
    <Card role="article" aria-label={t('record')}>
      <Content version={version} isStruck={version.correction?.enteredInError ?? false} />
      <Divider />
      {particulars.map(([label, value]) => (
        <Row key={label} top style={styles.particular}>
          <Text color="muted">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Row>
      ))}
      <DeliveryState record={version} />
    </Card>
  );
}

function EarlierVersion({ version }: { version: ChartRecord }): ReactNode {
  const { when } = useTimes();
  return (
    <Card role="article" aria-label={t('earlierVersion')}>
      <Content version={version} isStruck />
      <Text variant="caption" color="muted">
        {t('versionTimes', { occurred: when(version.occurredAt), documented: when(version.documentedAt) })}
      </Text>
      {version.delivery.syncState === 'failed' && <DeliveryState record={version} />}
    </Card>
  );
}

function RecordWithVersions({ chart, recordId }: { chart: Chart; recordId: Id }): ReactNode {
  const query = useVersions(chart, recordId);
  if (!query.data) return <Unloaded query={query} />;
  const { newest, earlier } = query.data;
  return (
    <>
      <Body>
        <NewestVersion version={newest} />
        {addendaTo(recordId, [newest, ...earlier, ...chart.records]).map((addendum) => (
          <RecordCard key={addendum.id} record={addendum} />
        ))}
        {earlier.length > 0 && (
          <Section title={t('earlierVersions')}>
            {earlier.map((version) => (
              <EarlierVersion key={version.id} version={version} />
            ))}
          </Section>
        )}
      </Body>
      <RecordActions chart={chart} newest={newest} earlier={earlier} />
    </>
  );
}

export function RecordScreen({ route: { params } }: ScreenProps<'Record'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('record')}>
      {(chart) => <RecordWithVersions key={params.recordId} chart={chart} recordId={params.recordId} />}
    </PatientScreen>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  particular: { justifyContent: 'space-between' },
});
