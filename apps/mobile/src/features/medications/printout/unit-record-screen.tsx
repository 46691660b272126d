import type { Unit } from '@bedside/clinical/facility';
import type { Patient } from '@bedside/clinical/patients';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChart } from '../../../sync/use-chart';
import { useWorkingSet } from '../../../sync/use-working-set';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { Pill } from '../../../ui/pill';
import { Body, Footer, Header, Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Tabs } from '../../../ui/tabs';
import { Text } from '../../../ui/text';
import { useUnitCharts } from '../../board/use-board';
import { t } from './strings';
import { formatPatient } from './unit-record-html';
import { usePrintUnitRecord } from './use-print-unit-record';

function PatientRow({ patient }: { patient: Patient }): ReactNode {
  const { data: chart } = useChart(patient.id);
  const { relative } = useTimes();
  return (
    <Card role="article" aria-label={patient.name}>
      <Row wrap style={styles.row}>
        <Text variant="strong">{formatPatient(patient)}</Text>
        {chart ? (
          <Pill label={t('readAgo', { ago: relative(chart.readAt) })} />
        ) : (
          <Pill tone="caution" label={t('notCached')} />
        )}
      </Row>
    </Card>
  );
}

function UnitRecord({ unit }: { unit: Unit }): ReactNode {
  const patients = useWorkingSet().census.filter(({ unitId }) => unitId === unit.id);
  const { refresh } = useUnitCharts(unit.id);
  const printUnitRecord = usePrintUnitRecord();
  if (patients.length === 0) return <EmptyState icon={BedDouble} title={t('noPatients')} />;
  return (
    <>
      <Body onRefresh={refresh}>
        <Text color="muted">{t('help')}</Text>
        {patients.map((patient) => (
          <PatientRow key={patient.id} patient={patient} />
        ))}
      </Body>
      <Footer>
        <Button icon={Printer} label={t('print')} onPress={() => printUnitRecord(unit.name, patients)} />
      </Footer>
    </>
  );
}

export function UnitRecordScreen(): ReactNode {
  const { me, units } = useWorkingSet();
  const [selectedUnitId, setSelectedUnitId] = useState('');
  const ownUnits = units.filter(({ id }) => me.unitIds.includes(id));
  const unit = ownUnits.find(({ id }) => id === selectedUnitId) ?? ownUnits[0];
  return (
    <Screen>
      <Header title={t('title')} subtitle={unit?.name} />
      {unit && ownUnits.length > 1 && (
        <Tabs
          options={ownUnits.map(({ id, name }) => ({ value: id, label: name }))}
          value={unit.id}
          onChange={setSelectedUnitId}
        />
      )}
      {unit ? <UnitRecord unit={unit} /> : <EmptyState icon={BedDouble} title={t('noUnit')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
