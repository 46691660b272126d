import { isBaby, isInStock, milkMotherId } from '@bedside/clinical/infants';
import { isOwnCode } from '@bedside/clinical/labels';
import { currentRecords } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactNode, useState } from 'react';
import { useScan } from '../../scanning/use-scan';
import { useOpen } from '../../shell/routes';
import { useChart } from '../../sync/use-chart';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard, Section } from '../../ui/card';
import { Checkbox } from '../../ui/chips';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { useBand } from '../patients/identification';
import { useOpenByScan } from '../patients/scan-anywhere';
import { RecordList } from '../records/record-list';
import { MilkCard } from './milk-card';
import { t } from './strings';
import { useMilk } from './use-milk';

/** A freezer can hold a hundred containers, and the feedings must stay within reach below them. */
const FIRST_SHOWN = 5;

function Family({ chart: { patient, relatives, records } }: { chart: Chart }): ReactNode {
  const [open, { me }, { when }] = [useOpen(), useWorkingSet(), useTimes()];
  const params = { patientId: patient.id };
  if (relatives.length === 0) {
    return (
      <Notice tone="caution" title={t('noMother')} message={t('noMotherAdvice')}>
        {me.role === 'charge' && (
          <Button label={t('linkMother')} onPress={() => open({ name: 'LinkMother', params })} />
        )}
      </Notice>
    );
  }
  const lines = [
    ...relatives.map(({ name, relation, dischargedAt }) =>
      t(dischargedAt ? 'relativeHome' : 'relative', { name, relation: t(`relation.${relation}`) }),
    ),
    ...currentRecords(records, 'pairing')
      .slice(-1)
      .map(({ occurredAt }) => t('lastPaired', { when: when(occurredAt) })),
  ];
  return (
    <LinkCard
      icon={HeartHandshake}
      title={t('checkPairing')}
      detail={lines.join('\n')}
      onPress={() => open({ name: 'Pairing', params })}
    />
  );
}

function Stock({ chart }: { chart: Chart }): ReactNode {
  const [open, { stock }] = [useOpen(), useMilk(chart)];
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const [showsFinished, setShowsFinished] = useState(false);
  const [inStock, finished] = [stock.filter(isInStock), stock.filter((container) => !isInStock(container))];
  const cards = (containers: typeof stock): ReactNode =>
    containers.map((container) => (
      <MilkCard
        key={container.id}
        container={container}
        onPress={() =>
          open({ name: 'MilkContainer', params: { patientId: chart.patient.id, containerId: container.id } })
        }
      />
    ));
  return (
    <Section title={t('stock')}>
      {inStock.length === 0 ? (
        <Notice tone="info" title={t('noMilk')} message={t('noMilkAdvice')} />
      ) : (
        cards(inStock.slice(0, shownCount))
      )}
      {inStock.length > shownCount && (
        <Button
          kind="quiet"
          label={t('moreMilk', { count: inStock.length - shownCount })}
          onPress={() => setShownCount(shownCount * 4)}
        />
      )}
      {finished.length > 0 && (
        <Checkbox
          label={t('finished', { count: finished.length })}
          value={showsFinished}
          onChange={setShowsFinished}
        />
      )}
      {showsFinished && cards(finished)}
    </Section>
  );
}

export function InfantCareTab({ chart }: { chart: Chart }): ReactNode {
  const { patient } = chart;
  const params = { patientId: patient.id };
  const [open, band, openByScan] = [useOpen(), useBand(patient.id), useOpenByScan(chart, patient.id)];
  // Milk is thawed and fortified in the milk room, where there is no band to scan.
  useScan((scan) =>
    !band && isOwnCode('milk', scan.code)
      ? open({ name: 'MilkContainer', params: { ...params, scan } })
      : openByScan(scan),
  );
  const [hasMilk, isFed] = [milkMotherId(patient) !== null, isBaby(patient)];
  return (
    <>
      <Body onRefresh={useChart(patient.id).refresh}>
        <Family chart={chart} />
        {hasMilk && <Stock chart={chart} />}
        {isFed && (
          <Section title={t('feedings')}>
            <RecordList chart={chart} kinds={['feeding']} />
          </Section>
        )}
      </Body>
      <Footer>
        <Row>
          {hasMilk && (
            <Button
              grow
              kind={isFed ? 'secondary' : 'primary'}
              label={t('labelMilk')}
              onPress={() => open({ name: 'LabelMilk', params })}
            />
          )}
          {isFed && <Button grow label={t('feed')} onPress={() => open({ name: 'Feeding', params })} />}
        </Row>
      </Footer>
    </>
  );
}
