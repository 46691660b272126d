import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { Keyboard, type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { useIsInFront } from './overlay';
import { space } from './theme';

/** Clears the tab bar, which needs no exclusion area of its own. */
const MIN_OFFSET = 72;

/** The top edge of each exclusion area in front, in window coordinates. */
const topEdges = createStore<ReadonlyMap<string, number>>(() => new Map());

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** The toasts' distance from the bottom of the window: above the keyboard and every exclusion area. */
export function useToastOffset(): number {
  const { height } = useWindowDimensions();
  const obscuredHeight = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const topEdge = useStore(topEdges, (edges) => Math.min(height, ...edges.values()));
  return Math.max(obscuredHeight + MIN_OFFSET, height - topEdge) + space.s;
}

/** While it is in front, toasts are positioned above it. */
export function ToastExclusionArea({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactNode {
  const id = useId();
  const view = useRef<ComponentRef<typeof View>>(null);
  const [layoutTop, setLayoutTop] = useState<number>();
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!isInFront || layoutTop === undefined) return;
    let isCancelled = false;
    view.current?.measureInWindow((_x, y, _width, height) => {
      if (!isCancelled && height > 0) topEdges.setState((edges) => new Map(edges).set(id, y), true);
    });
    return () => {
      isCancelled = true;
      topEdges.setState((edges) => new Map([...edges].filter(([key]) => key !== id)), true);
    };
  }, [id, isInFront, layoutTop]);

  return (
    <View ref={view} style={style} onLayout={({ nativeEvent }) => setLayoutTop(nativeEvent.layout.y)}>
      {children}
    </View>
  );
}
