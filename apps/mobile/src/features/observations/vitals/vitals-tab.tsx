import { limitsFor } from '@bedside/clinical/observations';
import { currentRecords } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { LinkCard, Section } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { Body, Footer } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { EmptyState } from '../../../ui/states';
import { RecordList } from '../../records/record-list';
import { documentCare } from '../destinations';
import { FluidBalance } from '../fluids/fluid-balance';
import { AgeUnknownNotice } from '../limits/limits-screen';
import { writeGroup } from '../limits/wording';
import { t } from '../strings';
import { Flowsheet } from './flowsheet';
import { News2Card } from './news2-card';
import { NotNotifiedNotices } from './not-notified';
import { Trends } from './trends';

function Sets({ chart }: { chart: Chart }): ReactNode {
  const [{ now, zone }, open] = [useTimes(), useOpen()];
  const limits = limitsFor(chart, now, zone);
  return (
    <>
      <AgeUnknownNotice limits={limits} />
      <News2Card chart={chart} />
      {currentRecords(chart.records, 'vitals').length > 0 ? (
        <Flowsheet chart={chart} />
      ) : (
        <EmptyState icon={HeartPulse} title={t('noVitals')} message={t('noVitalsHelp')} />
      )}
      <LinkCard
        icon={SlidersHorizontal}
        title={t('limits')}
        detail={writeGroup(limits)}
        onPress={() => open({ name: 'AlertLimits', params: { patientId: chart.patient.id } })}
      />
      <Section title={t('history')}>
        <RecordList chart={chart} kinds={['vitals']} />
      </Section>
    </>
  );
}

const views = { flowsheet: Sets, trends: Trends, fluids: FluidBalance };
const viewOptions = (['flowsheet', 'trends', 'fluids'] as const).map((value) => ({ value, label: t(value) }));

export function VitalsTab({ chart }: { chart: Chart }): ReactNode {
  const open = useOpen();
  const [view, setView] = useState<keyof typeof views>('flowsheet');
  const View = views[view];
  const add = (form: 'vitals' | 'fluids'): void => {
    // Save leads back here, where the new entry should be in view.
    setView(form === 'vitals' ? 'flowsheet' : 'fluids');
    open(documentCare(chart, form));
  };
  return (
    <>
      <Body topKey={view}>
        <NotNotifiedNotices chart={chart} />
        <Segmented label={t('view')} options={viewOptions} value={view} onChange={setView} />
        <View chart={chart} />
      </Body>
      <Footer>
        <Row>
          <Button grow kind="secondary" label={t('addFluids')} onPress={() => add('fluids')} />
          <Button grow icon={HeartPulse} label={t('addVitals')} onPress={() => add('vitals')} />
        </Row>
      </Footer>
    </>
  );
}
