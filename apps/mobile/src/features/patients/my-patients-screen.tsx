import type { Patient } from '@bedside/clinical/patients';
import { shiftAt } from '@bedside/clinical/time';
import { WORKING_SET } from '@bedside/contract/feed';
import BedDouble from 'lucide-react-native/icons/bed-double';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useSWRConfig } from 'swr';
import { useFeatures } from '../../shell/feature';
import { useOpen } from '../../shell/routes';
import { useAssignedCharts } from '../../sync/assigned-charts';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button, IconButton } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { Footer, Header, List, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { PatientCard } from './patient-card';
import { t } from './strings';

function useRefresh(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  return () => mutate(WORKING_SET);
}

function HomeNotices(): ReactNode {
  return useFeatures().map(({ HomeNotice }, index) => HomeNotice && <HomeNotice key={index} />);
}

function PatientList({ patients, whenEmpty }: { patients: Patient[]; whenEmpty: string }): ReactNode {
  const charts = useAssignedCharts();
  return (
    <List
      data={patients.map((patient) => ({
        patient,
        chart: charts.find((chart) => chart.patient.id === patient.id),
      }))}
      keyExtractor={({ patient }) => patient.id}
      renderItem={({ item }) => <PatientCard {...item} />}
      onRefresh={useRefresh()}
      ListHeaderComponent={HomeNotices}
      ListEmptyComponent={<EmptyState icon={BedDouble} title={whenEmpty} />}
    />
  );
}

function Mine(): ReactNode {
  const { census, assignedPatientIds } = useWorkingSet();
  return (
    <PatientList
      patients={census.filter(({ id }) => assignedPatientIds.includes(id))}
      whenEmpty={t('noneAssigned')}
    />
  );
}

function WholeUnit(): ReactNode {
  return <PatientList patients={useWorkingSet().census} whenEmpty={t('noneOnUnit')} />;
}

export function MyPatientsScreen(): ReactNode {
  const { me, facility } = useWorkingSet();
  const [times, open, refresh] = [useTimes(), useOpen(), useRefresh()];
  const [viewName, setViewName] = useState('mine');
  const views = [
    { name: 'mine', label: t('mine'), Content: Mine },
    ...useFeatures().flatMap((feature) => feature.patientViews ?? []),
    { name: 'unit', label: t('unit'), Content: WholeUnit },
  ];
  const view = views.find(({ name }) => name === viewName);
  const { shift, endsAt } = shiftAt(times.now, facility);
  return (
    <Screen>
      <Header
        isRoot
        title={t('myPatients')}
        subtitle={t(`shift.${shift}`, { name: me.displayName, until: times.clock(endsAt) })}
      >
        <IconButton kind="quiet" icon={RefreshCw} label={t('refresh')} onPress={refresh} />
      </Header>
      <Tabs
        options={views.map(({ name, label }) => ({ value: name, label }))}
        value={viewName}
        onChange={setViewName}
      />
      {view && <view.Content />}
      <Footer>
        <Button icon={ScanLine} label={t('scanWristband')} onPress={() => open({ name: 'ScanPatient' })} />
      </Footer>
    </Screen>
  );
}
