import type { Range, Reading } from '@bedside/clinical/observations';
import { type Instant, minutesBetween } from '@bedside/clinical/time';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text } from 'react-native-svg';
import { typeScale, useTheme } from '../../../ui/theme';

const HEIGHT = 116;
const margin = { top: 10, right: 10, bottom: 26, left: 36 };
/** Closer than this, two labels on the value axis would overlap. */
const LABEL_HEIGHT = 14;

export interface Point extends Reading {
  isAlerting: boolean;
}

interface TrendPlotProps {
  /** What the plot shows, for a screen reader. */
  label: string;
  series: Point[][];
  band: Range | undefined;
  from: Instant;
  to: Instant;
  ticks: { at: Instant; label: string }[];
}

export function TrendPlot({ label, series, band, from, to, ticks }: TrendPlotProps): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(280);
  const [left, right, top, bottom] = [margin.left, width - margin.right, margin.top, HEIGHT - margin.bottom];

  const bandEnds = (band ?? []).filter((end) => end > 0 && Number.isFinite(end));
  const values = [...bandEnds, ...series.flat().map(({ value }) => value)];
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const slack = (most - least) * 0.1 || 1;
  const y = (value: number): number =>
    Math.min(
      bottom,
      Math.max(top, bottom - ((value - least + slack) / (most - least + 2 * slack)) * (bottom - top)),
    );
  const x = (at: Instant): number =>
    left + (minutesBetween(from, at) / minutesBetween(from, to)) * (right - left);
  const labelled = [...bandEnds, least, most].filter((value, index, all) =>
    all.slice(0, index).every((other) => Math.abs(y(other) - y(value)) >= LABEL_HEIGHT),
  );
  const type = { fill: colors.muted, fontFamily: typeScale.caption.fontFamily, fontSize: 12 };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      // A screen beneath another has no width in a browser.
      onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}
    >
      <Svg width={width} height={HEIGHT}>
        {band && (
          <Rect
            x={left}
            y={y(band[1])}
            width={right - left}
            height={y(band[0]) - y(band[1])}
            rx={4}
            fill={tones.pass.soft}
          />
        )}
        {labelled.map((value) => (
          <Text key={value} {...type} x={left - 6} y={y(value) + 4} textAnchor="end">
            {value}
          </Text>
        ))}
        {ticks.map((tick) => (
          <Fragment key={tick.at}>
            <Line x1={x(tick.at)} x2={x(tick.at)} y1={top} y2={bottom + 4} stroke={colors.line} />
            <Text {...type} x={Math.min(x(tick.at), width - 18)} y={HEIGHT - 6} textAnchor="middle">
              {tick.label}
            </Text>
          </Fragment>
        ))}
        {series.map((points, index) => (
          <Polyline
            key={index}
            points={points.map(({ at, value }) => `${x(at)},${y(value)}`).join(' ')}
            fill="none"
            stroke={colors.action}
            strokeWidth={2}
            strokeDasharray={index > 0 ? [4, 4] : undefined}
            strokeLinejoin="round"
          />
        ))}
        {series.flat().map(({ at, value, isAlerting }, index) => (
          <Circle
            key={index}
            cx={x(at)}
            cy={y(value)}
            r={isAlerting ? 6 : 3}
            fill={isAlerting ? tones.urgent.ink : colors.action}
          />
        ))}
      </Svg>
    </View>
  );
}
