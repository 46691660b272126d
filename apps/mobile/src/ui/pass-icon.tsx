import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** A circled check mark in Lucide's style. Each dose shows seven, so it is one path instead of a tree of shapes. */
export function PassIcon({ size, color, style }: LucideProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={style} aria-hidden>
      <Path
        d="M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0M8 12l2.5 2.5L16 9"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
