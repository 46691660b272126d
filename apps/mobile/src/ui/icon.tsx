import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type Ink, useInk } from './theme';

/** Import each from `lucide-react-native/icons/…`, or the bundle gets all of them. */
export type IconShape = LucideIcon;

interface IconProps {
  of: IconShape;
  color?: Ink;
  size?: number;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ of: Shape, color = 'ink', size = 22 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Shape size={size} color={useInk(color)} />
    </View>
  );
});
