import { limitsFor, measures } from '@bedside/clinical/observations';
import { type ChartRecord, currentRecords } from '@bedside/clinical/records';
import { wallClock } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { type PropsWithChildren, type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpen } from '../../../shell/routes';
import { useHistory } from '../../../sync/use-history';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { Tappable } from '../../../ui/tappable';
import { Text } from '../../../ui/text';
import { space, useTheme } from '../../../ui/theme';
import { t } from '../strings';
import { type Cell, cellsOf, type FlowsheetRow, flowsheetRows } from './flowsheet-cells';

const COLUMNS_PER_PAGE = 12;
/** The columns in view on a phone. Opening the tab does not wait for the rest. */
const INITIAL_COLUMN_COUNT = 4;
const ROW_HEIGHT = 30;

/** Only where another unit is in common use. */
const units: Partial<Record<FlowsheetRow, string>> = {
  temperature: measures.temperature.unit,
  glucose: measures.glucose.unit,
  weight: measures.weight.unit,
};

/** The names stay put while the sets scroll, so both need lines of one height. */
function Line({ isHeading, children }: PropsWithChildren<{ isHeading?: boolean }>): ReactNode {
  const height = ROW_HEIGHT * useWindowDimensions().fontScale * (isHeading ? 1.4 : 1);
  const borderColor = useTheme().colors.line;
  return <View style={[styles.line, !isHeading && styles.ruled, { height, borderColor }]}>{children}</View>;
}

function Value({ text, isAlerting }: Cell): ReactNode {
  const backgroundColor = useTheme().tones.urgent.ink;
  return (
    <View style={[styles.value, isAlerting && { backgroundColor }]}>
      <Text variant={/^\d/.test(text) ? 'strong' : 'label'} color={isAlerting ? 'onSolid' : 'ink'} center>
        {text}
      </Text>
    </View>
  );
}

interface ColumnProps {
  record: ChartRecord;
  cells: ReturnType<typeof cellsOf>;
  rows: FlowsheetRow[];
  onPress: () => void;
}

function Column({ record, cells, rows, onPress }: ColumnProps): ReactNode {
  const times = useTimes();
  const { day, time } = wallClock(record.occurredAt, times.zone);
  const spoken = rows.flatMap((row) => {
    const cell = cells[row];
    return cell ? `${t(`row.${row}`)} ${cell.text}${cell.isAlerting ? ` ${t('outsideLimits')}` : ''}` : [];
  });
  return (
    <Tappable
      aria-label={[times.when(record.occurredAt), ...spoken].join(', ')}
      onPress={onPress}
      style={styles.column}
    >
      <Line isHeading>
        <Text variant="caption" color="muted" center>
          {times.day(day)}
        </Text>
        <Text variant="strong" center>
          {time}
        </Text>
      </Line>
      {rows.map((row) => (
        <Line key={row}>{cells[row] && <Value {...cells[row]} />}</Line>
      ))}
    </Tappable>
  );
}

/** Sets side by side, newest first. Each is held against the limits of its own time. */
export function Flowsheet({ chart }: { chart: Chart }): ReactNode {
  const [{ zone }, open] = [useTimes(), useOpen()];
  const { records, loadOlder } = useHistory(chart, ['vitals']);
  const [shownCount, setShownCount] = useState(COLUMNS_PER_PAGE);
  const renderedCount = useDeferredValue(shownCount, INITIAL_COLUMN_COUNT);
  const sets = currentRecords(records, 'vitals').reverse();
  const columns = sets.slice(0, shownCount).map((record) => ({
    record,
    cells: cellsOf(record.body, limitsFor(chart, record.occurredAt, zone)),
  }));
  const rows = flowsheetRows.filter((row) => columns.some(({ cells }) => cells[row]));
  const showOlder = async (): Promise<void> => {
    setShownCount(shownCount + COLUMNS_PER_PAGE);
    if (sets.length < shownCount + COLUMNS_PER_PAGE) await loadOlder?.();
  };
  return (
    <Card role="region" aria-label={t('flowsheet')} style={styles.card}>
      <Row top gap="none">
        <View aria-hidden>
          <Line isHeading />
          {rows.map((row) => (
            <Line key={row}>
              <Text variant="label" color="muted">
                {t(`row.${row}`)} {units[row]}
              </Text>
            </Line>
          ))}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" horizontal contentContainerStyle={styles.columns}>
          {columns.slice(0, renderedCount).map(({ record, cells }) => (
            <Column
              key={record.id}
              record={record}
              cells={cells}
              rows={rows}
              onPress={() =>
                open({ name: 'Record', params: { patientId: chart.patient.id, recordId: record.id } })
              }
            />
          ))}
          {(sets.length > shownCount || loadOlder) && (
            <Button kind="quiet" label={t('older')} onPress={showOlder} />
          )}
        </ScrollView>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 0, paddingVertical: space.s },
  columns: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, minWidth: 76 },
  line: { justifyContent: 'center' },
  ruled: { borderTopWidth: 1 },
  value: { alignSelf: 'center', paddingHorizontal: space.s, borderRadius: space.s },
});
