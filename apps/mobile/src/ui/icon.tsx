import type { LucideProps } from 'lucide-react-native';
import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Ink, useInk } from './theme';

/** Import each from `lucide-react-native/icons/…`, or the bundle gets all of them. */
export type IconShape = ComponentType<LucideProps>;

interface IconProps {
  of: IconShape;
  color?: Ink;
  size?: number;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ of: Shape, color = 'ink', size = 22 }: IconProps): ReactNode {
  return <Shape size={size} color={useInk(color)} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
