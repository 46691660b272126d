import { limitsFor, type Measure, measures, priorityOf, writeDigits } from '@bedside/clinical/observations';
import { policy } from '@bedside/clinical/policy';
import { type ChartRecord, currentRecords } from '@bedside/clinical/records';
import { addHours, addMinutes, type Instant, instantAt, wallClock, type Zone } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { Card } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Segmented } from '../../../ui/segmented';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { writeRange } from '../limits/wording';
import { t } from '../strings';
import { type Point, TrendPlot } from './trend-plot';

const TICKS = 4;
const periods = [4, 12, 24, policy.records.recentHours].map((hours) => ({
  value: hours,
  label: t('hours', { hours }),
}));

/** The first measure of a plot is the one whose band is shaded. */
const plots: [Measure, ...Measure[]][] = [
  ['heartRate'],
  ['systolic', 'diastolic'],
  ['respiratoryRate'],
  ['spo2'],
  ['temperature'],
  ['glucose'],
  ['pain'],
];

function hourTicks(now: Instant, hours: number, zone: Zone): { at: Instant; label: string }[] {
  const { day, time } = wallClock(now, zone);
  const lastWholeHour = instantAt({ day, time: `${time.slice(0, 2)}:00` }, zone);
  return Array.from({ length: TICKS }, (_, index) => {
    const at = addMinutes(lastWholeHour, (-index * hours * 60) / TICKS);
    return { at, label: wallClock(at, zone).time };
  });
}

interface TrendProps {
  chart: Chart;
  sets: ChartRecord<'vitals'>[];
  plotted: [Measure, ...Measure[]];
  hours: number;
}

function Trend({ chart, sets, plotted, hours }: TrendProps): ReactNode {
  const { now, zone, when } = useTimes();
  const [main] = plotted;
  const measured = sets.filter(({ body }) => body[main] !== undefined);
  const latest = measured.at(-1);
  if (!latest) return null;

  const pointsOf = (measure: Measure): Point[] =>
    measured.flatMap(({ body, occurredAt: at }) => {
      const value = body[measure];
      const isAlerting = priorityOf(measure, body, limitsFor(chart, at, zone)) !== null;
      return value === undefined ? [] : { at, value, isAlerting };
    });
  const write = ({ body }: ChartRecord<'vitals'>): string => writeDigits(body, ...plotted);
  const title = main === 'systolic' ? t('bloodPressure') : measures[main].name;
  const band = limitsFor(chart, now, zone).normal[main];
  return (
    <Card>
      <Row top>
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {band && (
            <Text variant="caption" color="muted">
              {t(main === 'systolic' ? 'systolicBand' : 'band', { range: writeRange(band) })}
            </Text>
          )}
        </Stack>
        <Text variant="heading">
          {write(latest)}{' '}
          <Text variant="caption" color="muted">
            {measures[main].unit}
          </Text>
        </Text>
      </Row>
      <TrendPlot
        label={`${title}: ${measured.map((set) => `${when(set.occurredAt)} ${write(set)}`).join(', ')}`}
        series={plotted.map(pointsOf)}
        band={band}
        from={addHours(now, -hours)}
        to={now}
        ticks={hourTicks(now, hours, zone)}
      />
    </Card>
  );
}

export function Trends({ chart }: { chart: Chart }): ReactNode {
  const [hours, setHours] = useState(24);
  const from = addHours(useTimes().now, -hours);
  const sets = currentRecords(chart.records, 'vitals').filter(
    ({ occurredAt, body }) => occurredAt >= from && plots.some(([main]) => body[main] !== undefined),
  );
  return (
    <>
      <Segmented label={t('period')} options={periods} value={hours} onChange={setHours} />
      {sets.length === 0 && (
        <EmptyState icon={ChartLine} title={t('noTrend', { hours })} message={t('noVitalsHelp')} />
      )}
      {plots.map((plotted) => (
        <Trend key={plotted[0]} chart={chart} sets={sets} plotted={plotted} hours={hours} />
      ))}
    </>
  );
}
