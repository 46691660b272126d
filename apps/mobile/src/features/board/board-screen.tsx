import { listUrgentPatients } from '@bedside/clinical/board';
import type { Patient } from '@bedside/clinical/patients';
import type { Staffing } from '@bedside/contract/board';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useIsOnline } from '../../shell/runtime-context';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Notice } from '../../ui/notice';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { EmptyState, Unloaded } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { useAlerts } from '../alerts/use-alerts';
import { LinkNotices } from '../hospital-link/link-notices';
import { BedCard } from './bed-card';
import { t } from './strings';
import { useStaffing, useUnitCharts } from './use-board';
import { NARROWEST_CARD, WaitingList } from './waiting-list';

interface BedSectionProps {
  title: string;
  patients: Patient[];
  staffing: Staffing;
}

function BedSection({ title, patients, staffing }: BedSectionProps): ReactNode {
  if (patients.length === 0) return null;
  return (
    <Section title={title}>
      <Columns narrowest={NARROWEST_CARD}>
        {patients.map((patient) => (
          <BedCard key={patient.id} patient={patient} staffing={staffing} />
        ))}
      </Columns>
    </Section>
  );
}

function Board({ staffing }: { staffing: Staffing }): ReactNode {
  const charts = useUnitCharts(staffing.unitId);
  const { refresh } = useStaffing();
  const alerts = useAlerts();
  const isOnline = useIsOnline();
  const patients = useWorkingSet().census.filter(({ unitId }) => unitId === staffing.unitId);
  if (charts.data === undefined) return <Unloaded query={charts} />;

  const urgentPatients = listUrgentPatients(patients, alerts);
  const otherPatients = patients.filter((patient) => !urgentPatients.includes(patient));
  return (
    // Every bed stays mounted, since only a mounted chart follows its hints.
    <Body onRefresh={() => Promise.all([charts.refresh(), refresh()])}>
      {!isOnline && <Notice tone="caution" title={t('notLive')} message={t('notLiveHelp')} />}
      <BedSection
        title={t('urgentBeds', { count: urgentPatients.length })}
        patients={urgentPatients}
        staffing={staffing}
      />
      <LinkNotices onlyUnitId={staffing.unitId} />
      <WaitingList staffing={staffing} />
      <BedSection
        title={t(urgentPatients.length > 0 ? 'otherBeds' : 'beds', { count: otherPatients.length })}
        patients={otherPatients}
        staffing={staffing}
      />
      {patients.length === 0 && (
        <EmptyState icon={BedDouble} title={t('noPatients')} message={t('noPatientsHelp')} />
      )}
    </Body>
  );
}

export function BoardScreen(): ReactNode {
  const [{ me, units }, staff, query, open] = [useWorkingSet(), useStaff(), useStaffing(), useOpen()];
  const [chosenId, setChosenId] = useState('');
  const ownUnits = units.filter(({ id }) => me.unitIds.includes(id));
  const unit = ownUnits.find(({ id }) => id === chosenId) ?? ownUnits[0];
  if (!unit) {
    return (
      <Screen>
        <Header isRoot title={t('tab')} />
        <EmptyState icon={BedDouble} title={t('noUnit')} message={t('noUnitHelp')} />
      </Screen>
    );
  }

  const staffing = query.data?.units.find(({ unitId }) => unitId === unit.id);
  const name = staff.find(({ id }) => staffing?.chargeUserIds.includes(id))?.displayName;
  return (
    <Screen wide>
      <Header
        isRoot
        title={unit.name}
        subtitle={staffing && (name ? t('inCharge', { name }) : t('nobodyInCharge'))}
      />
      {ownUnits.length > 1 && (
        <Tabs
          options={ownUnits.map((one) => ({ value: one.id, label: one.name }))}
          value={unit.id}
          onChange={setChosenId}
        />
      )}
      {staffing ? <Board key={unit.id} staffing={staffing} /> : <Unloaded query={query} />}
      <Footer>
        <Button
          icon={Users}
          label={t('assignments')}
          onPress={() => open({ name: 'Assignments', params: { unitId: unit.id } })}
        />
      </Footer>
    </Screen>
  );
}
