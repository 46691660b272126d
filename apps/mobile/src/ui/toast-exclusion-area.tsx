import { useIsFocused } from '@react-navigation/native';
import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useIsOnline } from '../shell/runtime-context';
import { space } from './theme';

/** The bottom edge of each exclusion area on the focused screen, in window coordinates. */
const bottomEdges = createStore<ReadonlyMap<string, number>>(() => new Map());

/** The toasts' distance from the top of the window. Undefined if the focused screen has no exclusion area. */
export function useToastOffset(): number | undefined {
  return useStore(bottomEdges, (edges) =>
    edges.size > 0 ? Math.max(...edges.values()) + space.xs : undefined,
  );
}

/** While its screen has focus, toasts are positioned below `children`. */
export function ToastExclusionArea({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const view = useRef<ComponentRef<typeof View>>(null);
  const [layoutBottom, setLayoutBottom] = useState(0);
  const isFocused = useIsFocused();
  // The offline banner moves this view without a layout event.
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isFocused || layoutBottom === 0) return;
    let isCancelled = false;
    view.current?.measureInWindow((_x, y, _width, height) => {
      if (!isCancelled) bottomEdges.setState((edges) => new Map(edges).set(id, y + height), true);
    });
    return () => {
      isCancelled = true;
      bottomEdges.setState((edges) => new Map([...edges].filter(([key]) => key !== id)), true);
    };
  }, [id, isFocused, isOnline, layoutBottom]);

  return (
    <View ref={view} onLayout={({ nativeEvent: { layout } }) => setLayoutBottom(layout.y + layout.height)}>
      {children}
    </View>
  );
}
