import type { Day } from '@bedside/clinical/time';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { formatDay } from '../../../ui/format';
import { typeScale, useTheme } from '../../../ui/theme';
import { t } from '../strings';

const HEIGHT = 132;
const PLOT_TOP = 22;
const PLOT_BOTTOM = 98;
const BAR_WIDTH_SHARE = 0.6;

export interface WeekValue {
  firstDay: Day;
  /** Null for a week with nothing to count, which is not the same as zero. */
  value: number | null;
}

interface WeekPlotProps {
  values: WeekValue[];
  /** The top of the value axis. It defaults to the greatest value. */
  maxValue?: number;
  /** Drawn as a dashed line. Bars below it take the caution colour. */
  standard?: number;
}

export function isBelowStandard(value: number | null, standard: number | undefined): boolean {
  return value !== null && standard !== undefined && value < standard;
}

export function WeekPlot({ values, maxValue, standard }: WeekPlotProps): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(280);
  const axisMax = maxValue ?? Math.max(1, ...values.map(({ value }) => value ?? 0));
  const getY = (value: number): number => PLOT_BOTTOM - (value / axisMax) * (PLOT_BOTTOM - PLOT_TOP);
  const slotWidth = width / values.length;
  const barWidth = slotWidth * BAR_WIDTH_SHARE;
  const font = { fontFamily: typeScale.caption.fontFamily, fontSize: 12, textAnchor: 'middle' } as const;
  const spokenLabel = values
    .map(({ firstDay, value }) => t('weekValue', { day: formatDay(firstDay), value: value ?? t('noValue') }))
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel}
      onLayout={({ nativeEvent: { layout } }) => setWidth((previous) => layout.width || previous)}
    >
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.line} />
        {values.map(({ firstDay, value }, index) => {
          const x = (index + 0.5) * slotWidth;
          const y = getY(value ?? 0);
          const isLow = isBelowStandard(value, standard);
          const [dayOfMonth, month] = formatDay(firstDay).split(' ');
          return (
            <Fragment key={firstDay}>
              <Text {...font} x={x} y={14} fill={isLow ? tones.caution.ink : colors.ink}>
                {value === null ? '–' : String(value)}
              </Text>
              <Rect
                x={x - barWidth / 2}
                y={y}
                width={barWidth}
                height={PLOT_BOTTOM - y}
                rx={4}
                fill={isLow ? tones.caution.ink : colors.action}
              />
              <Text {...font} x={x} y={PLOT_BOTTOM + 16} fill={colors.muted}>
                {dayOfMonth}
              </Text>
              <Text {...font} x={x} y={PLOT_BOTTOM + 30} fill={colors.muted}>
                {month}
              </Text>
            </Fragment>
          );
        })}
        {standard !== undefined && (
          <Line
            x1={0}
            x2={width}
            y1={getY(standard)}
            y2={getY(standard)}
            stroke={colors.ink}
            strokeDasharray={[4, 4]}
          />
        )}
      </Svg>
    </View>
  );
}
