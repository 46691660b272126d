import type { Staffing } from '@bedside/contract/board';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { EmptyState, Unloaded } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { BedCard } from './bed-card';
import { t } from './strings';
import { useStaffing, useUnitCharts } from './use-board';
import { NARROWEST_CARD, WaitingList } from './waiting-list';

function Board({ staffing }: { staffing: Staffing }): ReactNode {
  const [charts, { refresh }] = [useUnitCharts(staffing.unitId), useStaffing()];
  const patients = useWorkingSet().census.filter(({ unitId }) => unitId === staffing.unitId);
  if (charts.data === undefined) return <Unloaded query={charts} />;
  return (
    // Every bed stays mounted, since only a mounted chart follows its hints.
    <Body onRefresh={() => Promise.all([charts.refresh(), refresh()])}>
      <WaitingList staffing={staffing} />
      {patients.length > 0 ? (
        <Section title={t('beds', { count: patients.length })}>
          <Columns narrowest={NARROWEST_CARD}>
            {patients.map((patient) => (
              <BedCard key={patient.id} patient={patient} staffing={staffing} />
            ))}
          </Columns>
        </Section>
      ) : (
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
