import type { LabelCount, Ratio, SafetyWeek } from '@bedside/contract/audit';
import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { toneIcons } from '../../../ui/notice';
import { Pill } from '../../../ui/pill';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { t } from '../strings';
import { isBelowStandard, WeekPlot, type WeekValue } from './week-plot';

const MAX_BREAKDOWN_ROWS = 8;

function sumCounts(items: { count: number }[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}

function sumRatios(ratios: Ratio[]): Ratio {
  return { count: sumCounts(ratios), total: ratios.reduce((sum, { total }) => sum + total, 0) };
}

/** Rounds down, so that 94.96% is never displayed as the 95% that it misses. */
function toPercent({ count, total }: Ratio): number | null {
  return total === 0 ? null : Math.floor((count * 1000) / total) / 10;
}

interface FigureCardProps {
  title: string;
  headline?: string;
  caption?: string;
}

function FigureCard({ title, headline, caption, children }: PropsWithChildren<FigureCardProps>): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Stack gap="none">
        <Row>
          <Text variant="heading" role="heading" grow>
            {title}
          </Text>
          {headline ? <Text variant="title">{headline}</Text> : null}
        </Row>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

interface RateCardProps {
  weeks: SafetyWeek[];
  figure: 'bandScans' | 'drugScans' | 'onTimeDoses' | 'roundsKept';
  /** In percent. */
  standard?: number;
}

export function RateCard({ weeks, figure, standard }: RateCardProps): ReactNode {
  const ratio = sumRatios(weeks.map((week) => week[figure]));
  const percent = toPercent(ratio);
  if (percent === null) return <FigureCard title={t(figure)} caption={t('noData')} />;
  const values = weeks.map((week) => ({ firstDay: week.firstDay, value: toPercent(week[figure]) }));
  const failedWeekCount = values.filter(({ value }) => isBelowStandard(value, standard)).length;
  const tone = failedWeekCount > 0 ? 'caution' : 'pass';
  return (
    <FigureCard
      title={t(figure)}
      headline={t('percent', { value: percent })}
      caption={t(`ratio.${figure}`, { matched: ratio.count, total: ratio.total })}
    >
      {standard !== undefined && (
        <Row>
          <Pill
            tone={tone}
            icon={toneIcons[tone]}
            label={t(tone === 'pass' ? 'meetsStandard' : 'belowStandard', {
              standard,
              count: failedWeekCount,
            })}
          />
        </Row>
      )}
      <WeekPlot values={values} maxValue={100} standard={standard} />
    </FigureCard>
  );
}

export function AcknowledgeCard({ weeks }: { weeks: SafetyWeek[] }): ReactNode {
  const { count, total } = sumRatios(weeks.map((week) => week.acknowledgedAlerts));
  if (total === 0) return <FigureCard title={t('acknowledge')} caption={t('noData')} />;
  const values = weeks.map(({ firstDay, medianAcknowledgeSeconds: seconds }) => ({
    firstDay,
    value: seconds === null ? null : Number((seconds / 60).toFixed(1)),
  }));
  return (
    <FigureCard title={t('acknowledge')} caption={t('acknowledged', { matched: count, total })}>
      <WeekPlot values={values} />
    </FigureCard>
  );
}

interface CountCardProps {
  title: string;
  values: WeekValue[];
  /** Sorted by descending count. */
  breakdown: LabelCount[];
}

export function CountCard({ title, values, breakdown }: CountCardProps): ReactNode {
  const { colors } = useTheme();
  const total = sumCounts(breakdown);
  if (total === 0) return <FigureCard title={title} headline="0" />;
  const remainder = { label: t('otherKinds'), count: sumCounts(breakdown.slice(MAX_BREAKDOWN_ROWS)) };
  const rows = [...breakdown.slice(0, MAX_BREAKDOWN_ROWS), remainder].filter(({ count }) => count > 0);
  return (
    <FigureCard title={title} headline={String(total)}>
      <WeekPlot values={values} />
      {rows.map(({ label, count }) => (
        <Stack key={label} gap="xs">
          <Row top>
            <Text variant="caption" grow>
              {label}
            </Text>
            <Text variant="label">{count}</Text>
          </Row>
          <Svg aria-hidden width="100%" height={6}>
            <Rect width="100%" height={6} rx={3} fill={colors.line} />
            <Rect width={`${(100 * count) / total}%`} height={6} rx={3} fill={colors.action} />
          </Svg>
        </Stack>
      ))}
    </FigureCard>
  );
}
