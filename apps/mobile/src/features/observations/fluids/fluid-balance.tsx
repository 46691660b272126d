import { writeDecimal } from '@bedside/clinical/amounts';
import { fluidTotals } from '@bedside/clinical/observations';
import { currentRecords } from '@bedside/clinical/records';
import { addHours, previousShift, shiftAt } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useNow } from '../../../shell/runtime-context';
import { useWorkingSet } from '../../../sync/use-working-set';
import { Card, Section } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RecordList } from '../../records/record-list';
import { t } from '../strings';

/** Above this, each row's name takes a line of its own, so that four-digit totals do not wrap. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

function writeBalance(ml: number): string {
  return (ml > 0 ? '+' : ml < 0 ? '−' : '') + writeDecimal(Math.abs(ml));
}

export function FluidBalance({ chart }: { chart: Chart }): ReactNode {
  const [{ facility }, now] = [useWorkingSet(), useNow()];
  const nameStyle =
    useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? styles.fullWidth : styles.name;
  const shift = shiftAt(now, facility);
  const totals = [
    { name: t('thisShift'), ...fluidTotals(chart.records, shift) },
    { name: t('lastShift'), ...fluidTotals(chart.records, previousShift(shift, facility)) },
    { name: t('lastDay'), ...fluidTotals(chart.records, { startsAt: addHours(now, -24) }) },
  ];
  return (
    <>
      <Card>
        <Stack gap="s" role="table" aria-label={t('balance')}>
          <Row role="row" wrap>
            {[t('ml'), t('in'), t('out'), t('balance')].map((heading, index) => (
              <Text
                key={heading}
                role="columnheader"
                variant="label"
                color="muted"
                grow
                style={index > 0 ? styles.number : nameStyle}
              >
                {heading}
              </Text>
            ))}
          </Row>
          {totals.map(({ name, intakeMl, outputMl, balanceMl }) => (
            <Row key={name} role="row" wrap>
              <Text role="rowheader" color="muted" style={nameStyle}>
                {name}
              </Text>
              {[intakeMl, outputMl].map((ml, index) => (
                <Text key={index} role="cell" grow style={styles.number}>
                  {writeDecimal(ml)}
                </Text>
              ))}
              <Text role="cell" variant="heading" grow style={styles.number}>
                {writeBalance(balanceMl)}
              </Text>
            </Row>
          ))}
        </Stack>
        {currentRecords(chart.records, 'feeding').some(({ body }) => body.source === 'breast') && (
          <Text variant="caption" color="muted">
            {t('unmeasuredFeeds')}
          </Text>
        )}
      </Card>
      <Section title={t('history')}>
        <RecordList chart={chart} kinds={['intake', 'output', 'feeding']} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1.2 },
  fullWidth: { minWidth: '100%' },
  number: { textAlign: 'right' },
});
