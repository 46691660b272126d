import type { Chart } from '@bedside/contract/patients';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useFeatures } from '../../shell/feature';
import { Menu } from '../../shell/menu';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Tabs } from '../../ui/tabs';
import { useBand } from './identification';
import { PatientScreen } from './patient-screen';
import { t } from './strings';

function ChartActions({ chart }: { chart: Chart }): ReactNode {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [open, features, patientId] = [useOpen(), useFeatures(), chart.patient.id];
  const closeMenu = (): void => setMenuOpen(false);
  return (
    <>
      {!useBand(patientId) && (
        <IconButton
          kind="quiet"
          icon={ScanLine}
          label={t('scanBand')}
          onPress={() => open({ name: 'ScanPatient', params: { patientId } })}
        />
      )}
      <IconButton
        kind="quiet"
        icon={EllipsisVertical}
        label={t('chartMenu')}
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={chart.patient.name} onClose={closeMenu}>
          <Menu
            items={features.flatMap((feature) => feature.patientMenu?.(chart) ?? [])}
            onChoose={closeMenu}
          />
        </Sheet>
      )}
    </>
  );
}

export function ChartScreen({ route: { params }, navigation }: ScreenProps<'Chart'>): ReactNode {
  const allTabs = useFeatures().flatMap((feature) => feature.chartTabs ?? []);
  return (
    <PatientScreen
      patientId={params.patientId}
      title={t('chart')}
      actions={(chart) => <ChartActions chart={chart} />}
    >
      {(chart) => {
        const tabs = allTabs.filter(({ isFor }) => isFor?.(chart.patient) ?? true);
        const shown = tabs.find(({ name }) => name === params.tab) ?? tabs[0];
        return (
          shown && (
            <>
              <Tabs
                options={tabs.map(({ name, label }) => ({ value: name, label }))}
                value={shown.name}
                onChange={(tab) => navigation.setParams({ tab })}
              />
              <shown.Content chart={chart} />
            </>
          )
        );
      }}
    </PatientScreen>
  );
}
