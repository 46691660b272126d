import { containerKind, type ContainerKind } from '@bedside/clinical/specimens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

/** The colours of real caps, and so the one red in the app that is not a stop. */
const caps: Partial<Record<ContainerKind, string>> = {
  citrate: '#7FC4F2',
  red: '#C9473F',
  gold: '#E9B831',
  heparin: '#3FA568',
  edta: '#B195DE',
  pink: '#F2A2C4',
  fluoride: '#9AA0AB',
};

const TUBE = 'M7 11v23a5 5 0 0 0 10 0V11';
const shapes: Partial<Record<ContainerKind, string>> = {
  culture: 'M8 11v6l-6 5v17h20V22l-6-5v-6',
  cup: 'M2 11l3 20h14l3-20z',
};

/** A picture of the container. Its name always stands beside it. */
export function Tube({ container }: { container: string | null }): ReactNode {
  const { outline } = useTheme().colors;
  const kind = containerKind(container);
  return (
    <View aria-hidden>
      <Svg width={24} height={40} stroke={outline} strokeWidth={1.5} strokeLinejoin="round">
        <Path d={(kind && shapes[kind]) ?? TUBE} fill="none" />
        <Rect x={5} y={1} width={14} height={12} rx={3} fill={(kind && caps[kind]) ?? 'none'} />
      </Svg>
    </View>
  );
}
