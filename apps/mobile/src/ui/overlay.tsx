import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { BackHandler, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

type Overlays = StoreApi<ReadonlyMap<string, ReactNode>>;

const createOverlays = (): Overlays => createStore<ReadonlyMap<string, ReactNode>>(() => new Map());
const OverlaysContext = createContext(createOverlays());
const IsCoveredContext = createContext(false);

/** Keeps its children and their state, but while covered puts them out of reach of touch, keys and screen readers. */
export function Coverable({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const outOfReach = Platform.OS === 'web' ? { inert: isCovered } : null;
  return (
    <IsCoveredContext value={use(IsCoveredContext) || isCovered}>
      <View {...outOfReach} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </IsCoveredContext>
  );
}

const hiddenStyle: ViewStyle = {
  opacity: 0,
  pointerEvents: 'none',
  ...(Platform.OS === 'web' && { visibility: 'hidden' }),
};

/** A `Coverable` that is also invisible while `isHidden`. */
export function Hideable({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, isHidden && hiddenStyle]}>
      <Coverable isCovered={isHidden}>{children}</Coverable>
    </View>
  );
}

/**
 * Draws overlays above its children. React Native's Modal is a window of its own, which would take the
 * keys from a built-in scanner and stay on top of the lock screen.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays] = useState(createOverlays);
  const shown = [...useStore(overlays)];
  return (
    <OverlaysContext value={overlays}>
      <Coverable isCovered={shown.length > 0}>{children}</Coverable>
      {shown.map(([id, content], index) => (
        <Coverable key={id} isCovered={index < shown.length - 1}>
          {content}
        </Coverable>
      ))}
    </OverlaysContext>
  );
}

/** Handles Android's back button in place of the navigator, unless an overlay or the lock covers this component. */
export function HardwareBack({ onPress }: { onPress?: () => void }): null {
  const isCovered = use(IsCoveredContext);
  const handlePress = useEffectEvent(() => onPress?.());
  useEffect(() => {
    if (Platform.OS !== 'android' || isCovered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered]);
  return null;
}

/** Fills the app with its children. Of the contexts between here and the host, only navigation follows them. */
export function Overlay({ onBack, children }: PropsWithChildren<{ onBack: () => void }>): null {
  const id = useId();
  const overlays = use(OverlaysContext);
  const content = (
    <NavigationContext value={use(NavigationContext)}>
      <HardwareBack onPress={onBack} />
      <NavigationRouteContext value={use(NavigationRouteContext)}>{children}</NavigationRouteContext>
    </NavigationContext>
  );
  useLayoutEffect(() => overlays.setState((shown) => new Map(shown).set(id, content), true));
  useLayoutEffect(
    () => () => overlays.setState((shown) => new Map([...shown].filter(([key]) => key !== id)), true),
    [overlays, id],
  );
  return null;
}

/** False under an overlay, the lock, or another screen. Unlike `useIsFocused` it also works outside a navigator. */
export function useIsInFront(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  return !use(IsCoveredContext) && isFocused;
}
