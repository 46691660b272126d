import type { Chart } from '@bedside/contract/patients';
import { useNavigation, useRoute } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useFeatures } from '../../shell/feature';
import { Menu } from '../../shell/menu';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { AfterFirstFrame } from '../../ui/after-first-frame';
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

function ChartTabs({ chart }: { chart: Chart }): ReactNode {
  const { params } = useRoute<ScreenProps<'Chart'>['route']>();
  const navigation = useNavigation<ScreenProps<'Chart'>['navigation']>();
  const tabs = useFeatures()
    .flatMap((feature) => feature.chartTabs ?? [])
    .filter(({ isFor }) => isFor?.(chart.patient) ?? true);
  // Chosen once, so that a chart update does not switch the tab under the user.
  const [defaultTab] = useState(() => tabs.find(({ isDefault }) => isDefault?.(chart)) ?? tabs[0]);
  const selectedTab = tabs.find(({ name }) => name === params.tab) ?? defaultTab;
  if (!selectedTab) return null;
  return (
    <AfterFirstFrame isEnabled={params.isOpenedByScan ?? false}>
      <Tabs
        options={tabs.map(({ name, label }) => ({ value: name, label }))}
        value={selectedTab.name}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      <selectedTab.Content chart={chart} />
    </AfterFirstFrame>
  );
}

// Constant functions, so that a change of tab does not re-render the banner.
const renderActions = (chart: Chart): ReactNode => <ChartActions chart={chart} />;
const renderTabs = (chart: Chart): ReactNode => <ChartTabs key={chart.patient.id} chart={chart} />;

export function ChartScreen({ route }: ScreenProps<'Chart'>): ReactNode {
  return (
    <PatientScreen patientId={route.params.patientId} title={t('chart')} actions={renderActions}>
      {renderTabs}
    </PatientScreen>
  );
}
